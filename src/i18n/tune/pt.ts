import type { en } from './en';

export const pt: typeof en = {
  steps: {
    measure: 'Medir',
    target: 'Alvo',
    compare: 'Comparar',
    advice: 'EQ',
    report: 'Relatório',
  },
  side: 'Canal',
  sides: {
    left: 'Esquerdo',
    right: 'Direito',
    both: 'Ambos',
  },
  slots: {
    left: {
      before: 'Esquerdo antes',
      after: 'Esquerdo depois',
    },
    right: {
      before: 'Direito antes',
      after: 'Direito depois',
    },
    both: {
      before: 'Ambos antes',
      after: 'Ambos depois',
    },
  },
  curves: {
    before: 'Antes',
    after: 'Depois',
    predicted: 'Previsto',
  },
  next: 'A seguir: {{name}}',
  increase: '{{label}}: aumentar',
  decrease: '{{label}}: diminuir',
  restoreDefaults: 'Restaurar o padrão',
  deviationFromTarget: 'Desvio em relação ao alvo',
  fileRefused: 'Arquivo de curva não reconhecido',
  newJob: {
    action: 'Novo serviço',
    title: 'Excluir este serviço e começar outro?',
    message:
      'O EQ sugerido, o cliente e as observações serão excluídos. As referências, as curvas-alvo e o nome da loja ficam.',
  },
  measure: {
    empty:
      'Desligue o EQ. Um toque mede 3 s de silêncio e depois o ruído rosa, enquanto você move o microfone.',
    start: {
      left: 'Medir o esquerdo',
      right: 'Medir o direito',
      both: 'Medir ambos',
    },
    repeat: 'Repetir',
    measureAgain: 'Medir de novo',
    keep: 'Manter',
    stage: 'Medição',
    notMeasured: 'Não medido',
    afterHint: 'Ajuste o EQ no processador e meça no mesmo volume. O serviço fica salvo aqui.',
    fadedByNoise:
      'Bandas esmaecidas: {{bandCount}}. Estão a menos de 10 dB do ruído de fundo e ficam fora do EQ.',
    fadedByFile: 'Bandas esmaecidas: {{bandCount}}. O arquivo não as cobre.',
    interrupted: 'A medição foi interrompida e nada foi salvo. Meça de novo.',
    tooQuiet:
      'Nenhuma banda ficou 10 dB acima do ruído de fundo e nada foi salvo. Aumente o volume e meça de novo.',
    unsaved: 'Esta medição está no serviço, mas não nas referências.',
    import: 'Importar uma medição',
    useReference: 'Usar uma referência',
    remove: 'Remover do serviço',
    removeMessage: 'O EQ calculado com esta medição também é removido. Uma referência salva fica.',
  },
  warnings: {
    clipped: {
      title: 'A entrada clipou',
      message: 'Abaixe o volume e repita.',
    },
    samplesLost: {
      title: 'Houve perda de amostras',
      message: 'Feche outros apps e repita.',
    },
    unsteady: {
      title: 'O ruído não foi constante',
      message: 'Ele falhou ou algo bateu no microfone. Repita a medição.',
    },
  },
  setup: {
    title: 'Opções de medição',
    duration: 'Tempo de média',
    seconds: '{{value}} s',
    untilStopped: 'Até parar',
    resolution: 'Resolução',
    sources: {
      phone: 'Deste celular',
      external: 'Fonte externa',
    },
    externalHint:
      'O celular fica mudo e espera o ruído, de um pen drive por exemplo. O Gerador salva ruído rosa em WAV.',
    playNoise: 'Tocar o ruído ({{side}})',
    stopNoise: 'Parar o ruído',
  },
  run: {
    quiet: {
      title: 'Faça silêncio',
      message: 'Medindo o ruído de fundo. Ainda sem ruído rosa nem música.',
    },
    waiting: {
      title: 'Toque o ruído rosa',
      message:
        'A média começa sozinha. Se o ruído já estava tocando, cancele, pause-o e meça de novo.',
    },
    leadIn: {
      title: 'Prepare-se',
      message: 'Segure o microfone na posição da cabeça do ouvinte.',
    },
    averaging: {
      title: 'Mova o microfone',
      message: 'Em círculos lentos ao redor da cabeça, de orelha a orelha.',
    },
    finish: 'Parar e salvar',
  },
  target: {
    kinds: {
      flat: 'Plano',
      room: 'Sala',
      car: 'Carro',
      file: 'Arquivo',
    },
    import: 'Importar outro alvo',
    bassDb: 'Reforço de graves',
    bassHz: 'Frequência do reforço',
    tiltDbPerOctave: 'Inclinação após 1 kHz',
    perOctave: '{{value}} dB/oit',
    alignedTo: 'Alinhado a',
    notAligned: 'O alvo assume o nível da primeira medição.',
    highPass: 'Passa-altas',
    lowPass: 'Passa-baixas',
    crossoverHint:
      'Um corte Linkwitz-Riley para um único alto-falante. Molda o alvo e não filtra o ruído.',
    slope: 'Inclinação em dB por oitava',
    off: 'Desligado',
    switchOff: 'Desligar',
    show: 'Mostrar no Analisador',
    showDetail: '±3 dB, nos modos de oitava',
  },
  range: {
    title: 'Faixa',
    from: 'De',
    to: 'Até',
    notAscending: 'O fim deve ser maior que o início.',
    hint: 'O que os alto-falantes conseguem tocar. Vale para os desvios, o EQ e o relatório.',
    tooFewBands: 'Há poucas bandas úteis na faixa. Amplie-a ou meça com mais volume.',
  },
  compare: {
    empty: 'Toque em Iniciar para comparar ao vivo.',
    deviation: 'Desvio RMS',
    offset: 'Diferença de nível',
    first: 'Curva',
    second: 'Comparada com',
    shapeOnly: 'As curvas não têm a mesma escala de nível; só a forma é comparada.',
  },
  advice: {
    empty: 'Falta a medição deste canal antes do EQ.',
    equalizer: 'Equalizador',
    kinds: {
      parametric: 'Paramétrico',
      graphic10: '10 bandas',
      graphic31: '31 bandas',
    },
    filters: 'Filtros',
    limits: {
      maxBoostDb: 'Reforço total máx.',
      maxCutDb: 'Corte máx. por filtro',
      maxLevelDropDb: 'Queda máx. do nível médio',
      minQ: 'Q mín.',
      maxQ: 'Q máx.',
    },
    calculate: 'Calcular o EQ',
    calculating: 'Calculando o EQ',
    share: 'Enviar',
    deviation: 'Desvio',
    channelGain: 'Ganho do canal',
    frequency: 'Frequência',
    gain: 'Ganho',
    noFilters: 'Nenhum filtro melhora esta faixa.',
    headroom: 'Sem headroom para esse ganho, reduza todos os canais pelo mesmo valor.',
    outdated: 'A medição ou um ajuste mudou depois deste cálculo.',
    uncorrected: 'Sem arquivo de calibração, o EQ inclui a resposta do próprio microfone.',
    shapeOnly:
      'Este canal e o alvo não têm a mesma escala de nível. O ganho do canal só compensa os filtros.',
  },
  report: {
    title: 'Relatório de alinhamento',
    empty: 'O relatório precisa de ao menos uma medição.',
    shop: 'Loja',
    customer: 'Cliente ou veículo',
    notes: 'Observações',
    lengthLimit: 'Cabem {{maxLength}} caracteres na página.',
    create: 'Criar o PDF',
    creating: 'Criando o PDF…',
    date: 'Data',
    plot: 'Nível em dB por frequência em Hz',
    method: 'Desvio',
    methodText:
      'Valor RMS da diferença para o alvo em torno da média, {{range}}. Quanto menor, melhor. Bandas esmaecidas ficam de fora.',
    warning: 'Atenção',
    imported: 'Arquivo importado, calibração desconhecida',
    calibration: 'calibração “{{name}}”',
    corrected: 'resposta do microfone corrigida',
    uncorrected: 'resposta do microfone não corrigida',
    matched: 'ajustado a um nível conhecido',
  },
};
