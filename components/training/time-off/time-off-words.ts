export const TIME_OFF_WORDS = {
  ill: {
    icon: 'thermometer-outline',
    name: 'Unwell',
    declaration: "I'm ill",
    report: 'I was ill',
    promise:
      'These days are cleared and nothing is made up. The plan then eases you back in before any hard work.',
    meanwhile: 'Rest for as long as it takes.',
    ending: "I'm better",
  },
  away: {
    icon: 'airplane-outline',
    name: 'Away',
    declaration: "I'm away",
    report: 'I was away',
    promise: 'These days are cleared, and the plan picks up again when you are back.',
    meanwhile: 'Any ride that you fit in still counts.',
    ending: "I'm back",
  },
} as const;
