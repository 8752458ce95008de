import { showToast } from '../../components';
import { getErrorMessage } from '../../lib/error-messages';

export function showErrorToast(error: unknown) {
  showToast(getErrorMessage(error), 'error');
}
