import { barcodeIcon, lineIcon } from '#shared/shell/unlock-icons';

export const ICONS = {
  scan: barcodeIcon,
  title: lineIcon('M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13M15.5 15.5 21 21'),
  manual: lineIcon('M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5'),
  list: lineIcon('M5 3h10l4 4v14H5zM9 10h6M9 13.5h6M9 17h4'),
};
