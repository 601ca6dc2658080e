import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { SPACING } from '../../constants/layout';
import type { PdfViewAdapter, PdfViewProps } from '../pdfView';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;
// Errors have no code. Both platforms send this message for a missing and for an incorrect password.
const PASSWORD_ERROR_PATTERN = /Password required/;

function NativePdfView({
  uri,
  initialPageNumber,
  password,
  backgroundColor,
  onPageChange,
  onFailure,
}: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      page={initialPageNumber}
      password={password}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      spacing={SPACING.sm}
      style={[styles.pdf, { backgroundColor }]}
      // The default shows a download percentage, even for a local file.
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) =>
        onPageChange({ pageNumber: Math.min(initialPageNumber, pageCount), pageCount })
      }
      onPageChanged={(pageNumber, pageCount) => onPageChange({ pageNumber, pageCount })}
      onError={(error) =>
        onFailure(PASSWORD_ERROR_PATTERN.test(String(error)) ? 'password_required' : 'corrupt')
      }
    />
  );
}

export const nativePdfView: PdfViewAdapter = { PdfView: NativePdfView };

const styles = StyleSheet.create({ pdf: { flex: 1 } });
