import { exportPreview } from '../../scripts/previewExport';
import { buildBinaries } from '../../scripts/stack/stack';

export default function buildAppAndServer(): void {
  buildBinaries();
  exportPreview();
}
