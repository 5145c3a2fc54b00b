import type { en } from './en';

export const pt: typeof en = {
  signal: 'Sinal',
  waveforms: {
    pink: 'Rosa',
    white: 'Branco',
    sine: 'Seno',
    sweep: 'Sweep',
  },
  signalNames: {
    pink: 'Ruído rosa',
    white: 'Ruído branco',
    sine: 'Senoide {{frequency}} Hz',
    sweep: 'Sweep',
  },
  presets: 'Frequências comuns',
  sweepLaw: 'Tipo de sweep',
  laws: {
    log: 'Logarítmico',
    lin: 'Linear',
  },
  side: 'Canal',
  sides: {
    left: 'Esq.',
    right: 'Dir.',
    both: 'Ambos',
    inverted: 'Invertido',
  },
  sideCodes: {
    left: 'L',
    right: 'R',
    both: 'L+R',
    inverted: 'L−R',
  },
  invertedHint: 'Os dois canais, com o direito invertido. Alto-falantes bem ligados perdem graves.',
  fields: {
    frequencyHz: 'Frequência',
    sweepSeconds: 'Duração',
    levelDbfs: 'Nível',
    lowCutHz: 'Frequência mais baixa',
    highCutHz: 'Frequência mais alta',
  },
  noiseLimit: 'O ruído vai até {{level}}, para nunca clipar.',
  cuts: {
    title: 'Faixa de frequências',
    low: 'Corte de graves',
    lowDetail: 'Protege o tweeter',
    high: 'Corte de agudos',
  },
  play: 'Tocar',
  playing: 'Tocando',
  preparing: 'Preparando o sinal',
  stop: 'Parar o gerador',
  warnings: {
    highLevel: 'Este nível pode danificar os alto-falantes e a audição.',
    belowLowCut: 'O corte de graves não vale para a senoide. Este tom está abaixo dele.',
    bluetooth:
      'A saída é Bluetooth. A latência e o codec distorcem os resultados; um cabo ou um arquivo WAV é mais exato.',
  },
  wav: {
    title: 'Para um pen drive',
    save: 'Salvar como WAV',
    saving: 'Salvando…',
    hint: 'Cinco minutos com os ajustes acima, em estéreo de 16 bits. Cerca de 58 MB.',
  },
  notices: {
    outputChanged: 'O gerador parou porque a saída mudou. Confira o volume e inicie-o de novo.',
    playFailed:
      'O gerador não conseguiu tocar. Encerre qualquer chamada, confira a saída e tente de novo.',
  },
};
