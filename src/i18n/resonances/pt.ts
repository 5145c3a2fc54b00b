import type { en } from './en';

export const pt: typeof en = {
  now: 'Soando agora',
  latest: 'Última ouvida',
  frequency: 'Frequência',
  fader: 'Fader EQ',
  heardNow: 'agora',
  heardAgo: 'há {{duration}}',
  hum: 'Possível zumbido de {{frequency}} Hz',
  harmonic: 'Provável harmônico: {{order}} × {{frequency}} Hz',
  height: 'Até {{height}} dB acima das frequências vizinhas',
  occurrences: 'Ouvida {{occurrenceCount}}×',
  empty: {
    stopped:
      'Toque em Iniciar. Microfonias, modos da sala e zumbidos ficam aqui até você limpar a lista.',
    listening:
      'Nada soando ainda. Suba o ganho devagar ou toque ruído rosa para achar os modos da sala.',
  },
  clear: {
    action: 'Limpar',
    title: 'Limpar a lista?',
    message: 'O que ainda estiver soando voltará à lista.',
  },
  tone: {
    hint: 'Toque esta frequência para percorrer a sala ou achar o que vibra.',
  },
};
