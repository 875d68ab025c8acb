import { useMutation } from "@tanstack/react-query";
import { useAccount } from "@/hooks/account/useAccount";
import { useGate } from "@/hooks/account/useGate";
import { useServices, type Services } from "@/providers/services";
import { currentAccount } from "@/store/accountStore";
import { setAlertSetting, useAlertStore } from "@/store/alertStore";
import { showError } from "@/store/toastStore";

type AlertServices = Pick<Services, "alerts" | "push">;

/** Also run at each start, since an endpoint can change and permission can be taken back. */
export async function turnAlertsOn({ alerts, push }: AlertServices): Promise<void> {
  const userId = currentAccount().user?.id;
  const earlier = useAlertStore.getState().device;
  const device = await push.register();
  const wasSwitchedMeanwhile = useAlertStore.getState().device !== earlier;
  if (wasSwitchedMeanwhile) return;
  if (device) await alerts.register(device);
  if (currentAccount().user?.id !== userId) return;

  setAlertSetting({ device, isRefused: device === null });
  if (earlier && earlier.endpoint !== device?.endpoint) await alerts.unregister(earlier);
}

export async function turnAlertsOff({ alerts }: AlertServices): Promise<void> {
  const { device } = useAlertStore.getState();
  if (device) await alerts.unregister(device);
  setAlertSetting({ device: null, isRefused: false });
}

export function useAreAlertsOn(): boolean {
  const isRegistered = useAlertStore(({ device }) => device !== null);
  return useAccount().membership === "premium" && isRegistered;
}

interface AlertSwitch {
  isOn: boolean;
  isBusy: boolean;
  isRefused: boolean;
  setOn: (isOn: boolean) => void;
}

export function useAlertSwitch(): AlertSwitch {
  const services = useServices();
  const { requirePremium } = useGate();
  const isOn = useAreAlertsOn();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (turnsOn: boolean) => (turnsOn ? turnAlertsOn(services) : turnAlertsOff(services)),
    onError: showError,
  });
  return {
    isOn: isPending ? variables : isOn,
    isBusy: isPending,
    isRefused: useAlertStore(({ isRefused }) => isRefused),
    setOn: (turnsOn) => (turnsOn ? requirePremium("alerts", () => mutate(true)) : mutate(false)),
  };
}
