export const time = {
  now: 'Now',
  ago: '{{duration}} ago',
  in: 'In {{duration}}',
  notSet: 'Not set',
  clear: 'Clear {{label}}',
  chooseDay: 'Choose the day for {{label}}',
  picker: '{{label}} picker',
  setTo: 'Set {{label}} to {{choice}}',
  futureError: 'That time hasn’t happened yet',
};
