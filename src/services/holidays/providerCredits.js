export const PROVIDER_CREDITS = {
  enrico: {
    name: 'Enrico Service',
    licenceName: 'MIT License',
    licenceUrl: 'https://opensource.org/license/mit',
  },
  govuk: {
    name: 'GOV.UK',
    licenceName: 'Open Government Licence v3.0',
    licenceUrl: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
};
