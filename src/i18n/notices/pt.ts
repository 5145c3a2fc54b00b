import type { en } from './en';

export const pt: typeof en = {
  storageFull: 'Não foi salvo: o armazenamento está cheio. Libere espaço e tente de novo.',
  writeFailed:
    'Não foi salvo. Seus dados anteriores estão intactos. Verifique o espaço livre e tente de novo.',
  settings: {
    damaged:
      'Não foi possível ler seus ajustes, então valem os padrões. O arquivo salvo não foi alterado.',
    newerVersion:
      'Seus ajustes são de uma versão mais nova, então valem os padrões. Atualize o app para recuperá-los.',
  },
  unreadable: {
    damaged: 'Itens danificados e não exibidos: {{itemCount}}. Os arquivos não foram alterados.',
    newerVersion:
      'Itens de uma versão mais nova do app: {{itemCount}}. Atualize o app para abri-los.',
  },
  screenFailed: {
    title: 'Esta tela parou de funcionar',
    message: 'Seus dados salvos estão seguros.',
    action: 'Voltar ao analisador',
  },
  startupFailed:
    'O app não conseguiu iniciar. Feche-o e abra de novo. No navegador, use HTTPS ou localhost e permita os dados do site.',
};
