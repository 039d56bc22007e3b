import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../types';

export function PdfView({ file, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri: `file://${file.path}` }}
      trustAllCerts={false}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
