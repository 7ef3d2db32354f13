import type { capture as english } from '../en/capture';

export const capture: typeof english = {
  step: 'Paso {{number}} de {{total}}',
  instructions: {
    starting: 'Iniciando la cámara…',
    oneFace: 'Coloca un solo rostro en la guía',
    faceCamera: 'Gira hacia la cámara',
    moreLeftCheek: 'Muestra más la mejilla izquierda',
    lessLeftCheek: 'Muestra menos la mejilla izquierda',
    moreRightCheek: 'Muestra más la mejilla derecha',
    lessRightCheek: 'Muestra menos la mejilla derecha',
    closer: 'Acércate un poco',
    farther: 'Aléjate un poco',
    center: 'Centra la cabeza en la guía',
    chinUp: 'Sube un poco el mentón',
    chinDown: 'Baja un poco el mentón',
    level: 'Endereza la cabeza',
    hold: 'Mantén la posición',
    again: 'La pose cambió. Otra vez',
  },
  fallback: {
    capture: 'Tomar sin verificar el ángulo',
    offered: 'Ángulo sin confirmar. Compruébalo a simple vista.',
    repeatTurn: '¿Se perdió el rostro? Vuelve y gira de nuevo, despacio.',
  },
  gauge: 'Giro de la cabeza. Objetivo: {{target}}',
  shutter: 'Tomar foto',
  previous: 'Anterior',
  previousStep: 'Paso anterior',
  auto: { label: 'Captura automática', on: 'Auto', off: 'Manual' },
  ghost: 'Superponer la foto de la última consulta',
  thumbnails: {
    pending: '{{angle}}: pendiente',
    retake: '{{angle}}: repetir',
    retakeUnverified: '{{angle}}, sin verificar: repetir',
  },
  preparation: {
    open: 'Consejos para las fotos',
    title: 'Antes de las fotos',
    subtitle: 'Cinco ángulos, con el mismo encuadre en cada consulta.',
    start: 'Empezar',
    face: {
      title: 'Rostro despejado',
      text: 'Pelo recogido, sin gafas ni maquillaje, labios relajados.',
    },
    level: {
      title: 'Cabeza nivelada',
      text: 'Mirada al horizonte. Subir el mentón altera el contorno.',
    },
    distance: {
      title: 'A dos pasos',
      text: 'Teléfono a la altura de los ojos. De cerca, la nariz se ve más ancha.',
    },
    light: { title: 'Luz uniforme', text: 'Fondo liso, sin flash ni sombras marcadas.' },
  },
  errors: {
    permissionDenied: {
      title: 'Semblante necesita la cámara',
      message:
        'Con ella se toman las cinco fotos de la consulta. Se quedan en este dispositivo hasta que generes una simulación o guardes la sesión. Permite el acceso a la cámara en Ajustes.',
    },
    noCamera: {
      title: 'No se encontró ninguna cámara',
      message: 'Para tomar las fotos hace falta un dispositivo con cámara trasera.',
    },
    interrupted: {
      title: 'La cámara está en pausa',
      message:
        'Una llamada u otra app la está usando. La captura se reanuda automáticamente y las fotos que tomaste se conservan.',
    },
    failed: {
      title: 'La cámara dejó de funcionar',
      message:
        'Las fotos que tomaste se conservan. Cierra otras apps que usen la cámara y vuelve a intentarlo.',
    },
    storageFailed: {
      title: 'No se pudo guardar la foto',
      message:
        'Puede que el dispositivo esté lleno. Libera espacio y vuelve a intentarlo. Las fotos anteriores se conservan.',
    },
    consentMissing: {
      title: 'Falta el consentimiento de imagen',
      message:
        'No se pueden tomar fotos hasta registrar el consentimiento de imagen en la ficha del paciente.',
    },
    sessionUnavailable: {
      title: 'Esta sesión no admite más fotos',
      message: 'Ya se guardó o se eliminó. Inicia una nueva sesión desde la ficha del paciente.',
    },
  },
};
