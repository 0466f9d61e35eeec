import { Alert } from "react-native";

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before a destructive action. Dismissing the dialog resolves to false. */
export function requestConfirmation(
  request: ConfirmationRequest,
): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        {
          text: request.cancelLabel,
          style: "cancel",
          onPress: () => resolve(false),
        },
        {
          text: request.confirmLabel,
          style: "destructive",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
