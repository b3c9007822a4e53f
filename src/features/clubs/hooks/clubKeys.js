export const clubKeys = {
  all: ['clubs'],
  detail: (clubId) => ['clubs', 'detail', clubId],
  search: (queryText, region) => ['clubs', 'search', queryText, region],
  nearby: ({ lat, lng }) => ['clubs', 'nearby', lat, lng],
  organizerRequest: ['organizerRequest'],
};
