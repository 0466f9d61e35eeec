import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useServices } from "@/services/ServicesContext";

/** Asks before the screen closes, whether by its Back button, a swipe or Android's back action. */
export function useDiscardConfirmation(isEnabled: boolean): void {
  const navigation = useNavigation();
  const { requestConfirmation } = useServices();
  usePreventRemove(isEnabled, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: "Leave without saving?",
      message: "Your changes to this note will be lost.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
