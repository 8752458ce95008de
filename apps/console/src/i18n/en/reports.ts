export const overview = {
  title: 'Overview',
  subtitle: 'Orders and drivers, by each city’s local time',
  period: 'Period',
  periods: {
    '1': 'Today',
    '7': '7 days',
    '30': '30 days',
  },
  queues: 'Needs attention',
  counters: {
    applicationCount: 'Applications to review',
    flaggedDriverCount: 'Drivers rated below 4.0',
    nonPaymentReportCount: 'Non-payment reports in 7 days',
  },
  onlineDrivers: 'Drivers online',
  onlineDriversNote: 'right now',
  orders: 'Orders',
  ordersNote: 'in the period',
  matchedShare: 'Found a driver',
  matchedNote: '{{matched}} of {{total}}',
  firstOffer: 'Time to first offer',
  firstOfferNote: 'median',
  chart: 'Orders by day',
  unmatched: 'No driver',
  noOrders: 'No orders in this period',
  noOrdersHint: 'Choose a longer period or another city.',
  cities: 'By city',
};

export const ratings = {
  title: 'Ratings',
  subtitle: 'What passengers say about their rides, newest first',
  stars: 'Rating',
  comment: 'Comment',
  noComment: 'No comment',
  driverRatings: 'All ratings of {{name}}',
  empty: 'No ratings yet',
  emptyHint: 'They appear when passengers rate their rides.',
};

export const payouts = {
  title: 'Payouts',
  subtitle: 'Card fares, discounts and bonuses that the service owes drivers',
  total: 'Total owed',
  owed: 'Owed',
  lastPayout: 'Last payout',
  export: 'Download CSV',
  record: 'Record payout',
  recordDescription:
    '{{name}} is owed {{amount}}. Make the bank transfer first: this only records it.',
  amount: 'Amount, ₽',
  note: 'Note',
  noteHint: 'Optional. For example, the transfer number.',
  recorded: 'Payout recorded',
  empty: 'Everyone is paid',
  emptyHint: 'A driver appears here after a ride paid by card, discount or bonus.',
};

export const cities = {
  title: 'Cities',
  subtitle: 'A city takes orders once its map data is imported',
  open: 'Open',
  demo: 'Demo map',
  closed: 'No map data',
  roads: 'Roads',
  addresses: 'Addresses',
  importedAt: 'Imported',
  minFare: 'Minimum fare',
  minFareField: 'Minimum fare, ₽',
  editFare: 'Change the minimum fare: {{city}}',
  fareDescription: 'Passengers cannot offer less. Orders already placed keep their price.',
  fareSaved: 'Minimum fare saved',
};
