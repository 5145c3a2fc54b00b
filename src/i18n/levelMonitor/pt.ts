import type { en } from './en';

export const pt: typeof en = {
  intro:
    'Toque em Iniciar para abrir um registro. Ele continua em outras telas enquanto a análise estiver ativa.',
  disclaimer: 'Apenas orientativo, sem valor legal.',
  window: 'Janela móvel',
  minutes: '{{minutes}} min',
  coverage: {
    full: 'Janela inteira medida',
    partial: 'Medido: {{measured}} de {{window}}',
  },
  clipped: 'A entrada saturou: estes são valores mínimos.',
  waiting: 'Aguardando sinal',
  notMeasured: 'Toque em Iniciar para ver a margem',
  headroom: 'dB de margem',
  excess: 'dB em excesso',
  state: {
    within: 'Dentro do limite',
    near: 'Perto do limite',
    over: 'Acima do limite',
    uncertain: 'Pode estar acima',
  },
  limit: {
    title: 'Limite',
    value: 'Limite {{limit}} dB',
    set: 'Definir um limite',
    setDetail: 'Veja quanta margem resta',
    field: 'LAeq máximo em {{minutes}} min',
    hint: 'Âmbar a partir de {{margin}} dB abaixo do limite, vermelho acima dele.',
    remove: 'Remover o limite',
  },
  calibrate: {
    title: 'Calibre para usar um limite',
    detail: 'Ele exige dB SPL confiável',
    explanation:
      'Um limite exige dB SPL, e uma sensibilidade provisória pode errar em 30 dB. Ajuste com um calibrador ou medidor, digite a sensibilidade ou importe um arquivo UMIK.',
  },
  chart: {
    now: 'agora',
    shortTerm: 'LAeq curto',
    empty: 'Histórico de nível. Nada medido.',
    summary:
      'Histórico dos últimos {{minutes}} min. LAeq móvel de {{min}} a {{max}} {{unit}}, lacunas: {{gapCount}}.',
  },
  finish: {
    action: 'Encerrar',
    title: 'Encerrar este registro?',
    message:
      'A análise para e os valores móveis são zerados. O registro fica em Registros. Para um intervalo, use Parar.',
    confirm: 'Encerrar o registro',
  },
  logs: {
    title: 'Registros',
    fileName: 'Registro de nível',
    empty: 'Ainda não há registros. Toque em Iniciar no Monitor de nível para abrir um.',
    reading: 'Lendo…',
    running: 'Registrando',
    paused: 'Registro pausado',
    active: 'Registro atual',
    measured: 'Medido: {{duration}}',
    unreadable: 'Ilegível',
    damaged:
      'Partes danificadas deste registro: {{partCount}}. Elas contam como lacunas, e os arquivos foram mantidos.',
    newerVersion:
      'Partes deste registro de uma versão mais nova do app: {{partCount}}. Elas contam como lacunas até você atualizar o app.',
    deleteTitle: 'Excluir este registro?',
    deleteMessage: 'Não é possível desfazer.',
    deleteActive:
      'Este é o registro atual. A análise para e os valores móveis são zerados. Não é possível desfazer.',
    deleteFailed: 'Não foi possível excluir todo o registro. Tente de novo.',
  },
  writeFailed:
    'O Monitor de nível não consegue salvar. Libere espaço sem fechar o app: ele guarda os dados e continua tentando.',
  settingsUnreadable:
    'Não foi possível ler o limite e a janela do Monitor de nível. Defina-os de novo. Seus registros estão intactos.',
};
