declare module '*.svg' {
  import type { ComponentType } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const SvgComponent: ComponentType<SvgProps>;
  export default SvgComponent;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
