import type { en } from './en';

export const fr: typeof en = {
  now: 'Résonne',
  latest: 'Dernière entendue',
  frequency: 'Fréquence',
  fader: 'Fader EQ',
  heardNow: 'en cours',
  heardAgo: 'il y a {{duration}}',
  hum: 'Ronflette {{frequency}} Hz possible',
  harmonic: 'Harmonique probable : {{order}} × {{frequency}} Hz',
  height: 'Jusqu’à {{height}} dB au-dessus des fréquences voisines',
  occurrences: 'Entendue {{occurrenceCount}}×',
  empty: {
    stopped:
      'Appuyez sur Démarrer. Larsens, modes de salle et ronflettes restent ici jusqu’à ce que vous les effaciez.',
    listening:
      'Rien ne résonne encore. Montez doucement le gain, ou jouez du bruit rose pour trouver les modes de salle.',
  },
  clear: {
    action: 'Effacer',
    title: 'Effacer la liste ?',
    message: 'Ce qui résonne encore réapparaîtra.',
  },
  tone: {
    hint: 'Jouez cette fréquence pour parcourir la salle ou trouver ce qui vibre.',
  },
};
