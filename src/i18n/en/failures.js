export default {
  save: "Couldn't save. What you entered is still here, so you can try again.",
  change: "Couldn't save that change. Try again.",
  delete: "Couldn't delete. Nothing was changed, so you can try again.",
  goHome: 'Go to Home',
  read: {
    title: "Couldn't load this",
    message: 'Your records are still on this phone. Try again in a moment.',
  },
  open: {
    title: "Couldn't open your records",
    message: 'Nothing was changed or deleted. Check that the phone has free space, then try again.',
  },
  newerData: {
    title: 'Update Sunlap to continue',
    message:
      'Your records were saved by a newer version. They are untouched, and will open once you update.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved records are safe on this phone.',
  },
  missingRecord: {
    title: 'This is no longer here',
    message: 'It may have been deleted, or the link is out of date.',
  },
  unknownRoute: {
    title: 'Nothing at this address',
    message: "The link you followed doesn't lead to a page in Sunlap.",
  },
};
