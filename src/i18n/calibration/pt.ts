import type { en } from './en';

export const pt: typeof en = {
  import: 'Importar arquivo',
  matchWithoutFile: 'Ajustar sem arquivo',
  reading: 'Lendo o arquivo',
  empty:
    'Para ler dB SPL, importe o arquivo de calibração do microfone ou ajuste o nível com um calibrador ou decibelímetro.',
  list: {
    none: 'Nenhuma',
    noneDetail: 'Leituras relativas, em dBFS',
    curveOnly: 'Só a curva, dBFS rel.',
    placeholder: 'Sensibilidade {{sensitivity}} dB, provisória',
    estimated: 'Sensibilidade {{sensitivity}} dB, est.',
    typed: 'Sensibilidade {{sensitivity}} dB',
    matched: 'Sensibilidade {{sensitivity}} dB, ajustada',
    noFile: 'Sem arquivo',
    points: '{{pointCount}} pontos',
  },
  actions: {
    open: 'Ações para {{name}}',
    edit: 'Editar nome e sensibilidade',
    match: 'Ajustar com calibrador ou decibelímetro',
    curveOnly: 'Corrigir só a curva',
    removesSensitivity: 'Remove a sensibilidade',
    deleteTitle: 'Excluir esta calibração?',
    deleteMessage: '“{{name}}” e sua sensibilidade serão removidos do app.',
  },
  suspended: {
    title: 'Calibração suspensa',
    message:
      'Ela pertence a “{{input}}”. Enquanto essa entrada não estiver em uso, as leituras são relativas.',
    move: 'Usar com “{{input}}”',
  },
  preview: {
    label: 'Resposta de frequência do microfone, em dB por Hz',
    range: '{{pointCount}} pontos de {{from}} a {{to}} Hz.',
    resampled: 'Interpolados de {{rowCount}} linhas.',
    omitted: 'Linhas ignoradas fora de 1 Hz–30 kHz: {{rowCount}}.',
  },
  form: {
    title: 'Calibração do microfone',
    name: 'Nome',
    nameMissing: 'Digite um nome.',
    sensitivity: 'Sensibilidade (dB SPL em 0 dBFS)',
    match: 'Ajustar',
    hint: {
      placeholder:
        'Valor provisório: o arquivo não informa a sensibilidade. Ajuste ou digite o seu valor.',
      estimated:
        'Não verificada nesta entrada. As leituras mostram “est.” até você ajustar ou digitar o seu valor.',
      general:
        'O nível sonoro no fundo de escala, em geral de 90 a 140 dB. Não é o Sens Factor do arquivo.',
    },
  },
  question: {
    title: 'Sensibilidade desconhecida',
    message: 'Com o valor provisório, o erro pode chegar a 30 dB. Como quer continuar?',
    matchDetail: 'dB SPL reais, em 3 segundos',
    curveOnlyDetail: 'Basta para regular um EQ. Continua em dBFS rel.',
    useValue: 'Usar este valor, {{sensitivity}} dB',
    useValueDetail: 'dB SPL, com a marca “est.”',
  },
  match: {
    title: 'Ajustar o nível',
    input: 'Entrada: {{input}}',
    calibrator: {
      name: 'Calibrador',
      instruction: 'Encaixe bem o calibrador no microfone e ligue-o.',
      level: 'Nível do calibrador',
    },
    meter: {
      name: 'Decibelímetro',
      instruction: 'Toque ruído rosa constante e mantenha os dois microfones lado a lado.',
      weighting: 'Ponderação do decibelímetro',
      level: 'Leitura do decibelímetro',
    },
    measure: 'Medir e salvar',
    measuring: 'Medindo por 3 segundos. Não se mova.',
    failure: {
      clipped: 'A entrada saturou. Reduza o nível ou o ganho de entrada e meça de novo.',
      tooQuiet: 'O sinal estava baixo demais. Confira a fonte e a entrada e meça de novo.',
      unsteady: 'O nível oscilou. Mantenha o som constante e o microfone parado e meça de novo.',
      noTone:
        'O tom do calibrador não foi detectado. Veja se ele está ligado e bem encaixado e meça de novo.',
      interrupted: 'A entrada de áudio foi interrompida. Meça de novo.',
    },
  },
  problem: {
    title: 'Arquivo de calibração não reconhecido',
    tooLarge: 'O arquivo tem mais de 2 MB. Escolha um arquivo de texto com linhas de Hz e dB.',
    notText: 'O arquivo não é de texto. Escolha um arquivo de texto com linhas de Hz e dB.',
    markup:
      'O arquivo é uma página da web, não linhas de Hz e dB. Baixe o próprio arquivo de texto.',
    readFailed: 'Não foi possível abrir o arquivo. Copie-o para este aparelho e tente de novo.',
    equalizerList:
      'O arquivo é uma lista de filtros de EQ, não uma curva. Escolha um arquivo com linhas de Hz e dB.',
    noAudioBand:
      'O arquivo cobre muito pouco da faixa de 20 Hz a 20 kHz. A primeira coluna deve estar em Hz.',
    levelNotInDb:
      'O nível na linha {{lineNumber}} não está entre −200 e 200 dB. A segunda coluna deve estar em dB.',
    tooFewPoints:
      'Poucos pontos: {{pointCount}}. São necessárias ao menos {{minPointCount}} linhas de Hz e dB, de 1 Hz a 30 kHz.',
    malformedRow:
      'Não foi possível ler a linha {{lineNumber}}. Escreva dois números simples, como 1000 -0,5.',
    ambiguousComma:
      'Na linha {{lineNumber}}, a vírgula pode separar colunas ou decimais. Salve o arquivo com tabulação ou ponto e vírgula entre as colunas.',
    ambiguousGrouping:
      'Na linha {{lineNumber}}, o separador da frequência pode indicar milhares ou decimais. Salve o arquivo sem separador de milhares.',
    notAscending:
      'A frequência da linha {{lineNumber}} não é crescente. Ela deve ser maior que a da linha anterior.',
    levelOutOfRange: 'O nível da linha {{lineNumber}} está fora da faixa de −40 a 40 dB.',
  },
};
