import type { en } from './en';

export const pt: typeof en = {
  freeze: 'Congelar',
  nothingToFreeze: 'Ainda não há o que congelar',
  saveTitle: 'Salvar como referência',
  saved: 'Referência “{{name}}” salva',
  defaultName: 'Referência {{number}}',
  name: 'Nome',
  invalidName: 'Digite um nome de 1 a {{maxLength}} caracteres.',
  usage: '{{used}} de {{limit}}',
  loading: 'Carregando…',
  empty: 'Congele uma medição para comparar depois.',
  openAnalyzer: 'Abrir o analisador',
  differentMode: 'modo diferente',
  shapeOnly: 'só a forma',
  corrected: 'com correção do microfone',
  uncorrected: 'sem correção do microfone',
  show: 'Mostrar {{name}}',
  actions: 'Ações para {{name}}',
  rename: 'Renomear',
  exportCsv: 'Exportar CSV',
  delete: {
    title: 'Excluir “{{name}}”?',
    message: 'Uma referência excluída não pode ser recuperada.',
  },
  limit: {
    title: 'Exclua uma referência primeiro',
    message:
      'Você pode guardar {{limit}} referências. A nova medição espera aqui enquanto você exclui uma.',
  },
  color: 'Cor',
  colors: {
    orange: 'Laranja',
    violet: 'Violeta',
    blue: 'Azul',
    pink: 'Rosa',
    green: 'Verde',
    yellow: 'Amarelo',
    brown: 'Marrom',
    grey: 'Cinza',
  },
};
