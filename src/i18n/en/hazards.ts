export const hazards = {
  depthQuestion: 'How deep is the water?',
  depths: {
    ankle: { label: 'Ankle', title: 'Ankle deep', advice: 'Passable, go slowly' },
    exhaust: { label: 'Exhaust', title: 'Up to the exhaust', advice: 'Motorbikes may stall' },
    seat: { label: 'Seat', title: 'Up to the seat', advice: 'Motorbikes will stall' },
    impassable: { label: 'Impassable', title: 'Impassable', advice: 'Take another street' },
  },
  depthAge: 'seen {{age}}',
  depthUnknown: 'Not sure',
  history: 'Flooded on {{dayCount}} of the last {{periodDays}} days, mostly {{start}}–{{end}}',
  historyTitle: 'Often floods here',
};
