export const PROVIDER_CREDITS = {
  enrico: {
    name: 'Enrico Service',
    url: 'https://kayaposoft.com/enrico/',
    licenceName: 'MIT License',
    licenceUrl: 'https://opensource.org/license/mit',
  },
  govuk: {
    name: 'GOV.UK',
    url: 'https://www.gov.uk/bank-holidays',
    licenceName: 'Open Government Licence v3.0',
    licenceUrl: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
};
