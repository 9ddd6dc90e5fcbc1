import { router } from 'expo-router';

const PATHNAMES_BY_KIND = {
  member: '/member/[id]',
  importantDay: '/important-day/[id]',
  importedEvent: '/calendar-event/[id]',
};

export function openEntry({ kind, id }) {
  if (kind === 'profile') router.navigate('/my-birthday');
  else router.navigate({ pathname: PATHNAMES_BY_KIND[kind], params: { id } });
}
