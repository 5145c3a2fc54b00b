export const en = {
  now: 'Ringing now',
  latest: 'Last heard',
  frequency: 'Frequency',
  fader: 'EQ fader',
  heardNow: 'now',
  heardAgo: '{{duration}} ago',
  hum: 'Possible {{frequency}} Hz hum',
  harmonic: 'Likely harmonic: {{order}} × {{frequency}} Hz',
  height: 'Up to {{height}} dB over its surroundings',
  occurrences: 'Heard {{occurrenceCount}}×',
  empty: {
    stopped: 'Press Start. Feedback, room modes and hum are listed here until you clear them.',
    listening: 'Nothing rings yet. Raise the gain slowly, or play pink noise to find room modes.',
  },
  clear: {
    action: 'Clear',
    title: 'Clear the list?',
    message: 'Whatever still rings will be listed again.',
  },
  tone: {
    hint: 'Play this frequency to walk the room or to find a rattle.',
  },
};
