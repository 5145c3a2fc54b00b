import type { en } from './en';

export const pt: typeof en = {
  title: 'Capturar',
  latest: 'Última captura',
  recording: 'Gravando {{time}}',
  stopRecording: 'Parar a gravação',
  photo: {
    title: 'Foto',
    description: 'Foto da análise',
    failed: 'Não foi possível salvar a foto. Tente novamente.',
    deleteQuestion: 'Excluir esta foto?',
  },
  video: {
    title: 'Vídeo',
    detail: 'Com som, até 10 minutos',
    description: 'Vídeo da análise',
    failed: 'A gravação falhou e nenhum vídeo foi salvo. Tente novamente.',
    deleteQuestion: 'Excluir este vídeo?',
  },
  notices: {
    noSpace:
      'Espaço insuficiente: são necessários {{megabytes}} MB. Libere espaço e tente novamente.',
    timeLimit: 'A gravação chegou ao limite de 10 minutos. Ela está em Capturar.',
    endedEarly: 'A gravação foi interrompida. O trecho gravado está em Capturar.',
    shareFailed: 'Não foi possível exportar o arquivo. Tente novamente.',
  },
  review: {
    title: 'Revisar captura',
    empty: 'Nenhuma captura ainda. Volte e toque em Capturar para fazer uma foto ou um vídeo.',
    interrupted: 'A gravação terminou porque o app foi interrompido ou saiu da tela.',
    unreadable: 'Não é possível exibir este arquivo aqui. Tente em outro app ou capture de novo.',
    saveToPhotos: 'Salvar em Fotos',
    shareSheet: 'Compartilhar',
    download: 'Baixar',
    others: 'Outras capturas no app',
    notSaved: 'Fica aqui até você salvar ou excluir',
  },
  status: {
    unsaved: 'Ainda não está em Fotos.',
    saving: 'Salvando em Fotos…',
    saved: 'Salvo em Fotos',
    denied:
      'Não salvo: o app não pode adicionar itens a Fotos. Compartilhe ou permita o acesso nos ajustes.',
    storageFull: 'Não salvo em Fotos: o armazenamento está cheio. Libere espaço e tente novamente.',
    failed: 'Não foi possível salvar em Fotos. Tente novamente ou compartilhe.',
    notDownloaded: 'Por enquanto, só neste navegador. Baixe para guardar.',
    downloaded: 'Download iniciado. A próxima captura substitui a cópia do app.',
  },
  delete: {
    onlyCopy: 'Se você não compartilhou, esta é a única cópia.',
    photoLibrary: 'A cópia em Fotos é mantida.',
    downloads: 'A cópia baixada é mantida.',
  },
};
