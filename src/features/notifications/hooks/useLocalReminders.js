import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../hooks/usePlatform';
import { useStorage } from '../../../hooks/useStorage';
import { buildReminders } from '../utils/buildReminders';
import { useNotificationPreferencesQuery } from './useNotificationPreferences';
import { usePermissionStatusQuery } from './usePermissionStatusQuery';

const PERMISSION_REQUESTED_STORAGE_KEY = 'notifications/permissionRequested';

function useReplaceReminders() {
  const { t } = useTranslation('notifications');
  const { localNotifications } = usePlatform();

  return useMutation({
    // Replacements run in order, so that an earlier one cannot restore a removed reminder.
    scope: { id: 'localReminders' },
    mutationFn: reminders =>
      localNotifications.replaceScheduled(reminders, {
        channelName: t('preferences.reminders.title'),
      }),
    // The server sends the same reminders, so a failure needs no message.
    meta: { showsOwnError: true },
  });
}

/** Shows the system's permission prompt once, when `isNeeded` first becomes true. */
function usePermissionPrompt(isNeeded) {
  const { localNotifications } = usePlatform();
  const storage = useStorage();
  const { data: permissionStatus, refetch } = usePermissionStatusQuery();

  const requestPermissionOnce = useEffectEvent(async () => {
    if (!(await storage.getItem(PERMISSION_REQUESTED_STORAGE_KEY))) {
      await storage.setItem(PERMISSION_REQUESTED_STORAGE_KEY, true);
      await localNotifications.requestPermission();
      await refetch();
    }
  });

  useEffect(() => {
    if (isNeeded && permissionStatus === 'requestable') {
      requestPermissionOnce();
    }
  }, [isNeeded, permissionStatus]);
}

function useReminderNavigation() {
  const { localNotifications } = usePlatform();
  const navigation = useNavigation();

  useEffect(() => {
    function openConsultation(payload) {
      if (payload?.consultationId) {
        navigation.navigate('ConsultationDetail', {
          consultationId: payload.consultationId,
        });
      }
    }
    localNotifications.takeLaunchPayload().then(openConsultation);
    return localNotifications.addPressListener(openConsultation);
  }, [localNotifications, navigation]);
}

/**
 * Keeps the phone's scheduled notifications equal to the reminders of `consultations`, and opens the
 * consultation of a pressed one. While `consultations` is undefined, the schedule is left as it is.
 */
export function useLocalReminders(consultations) {
  const { t } = useTranslation('notifications');
  const isEnabled = useNotificationPreferencesQuery().data?.reminders;
  const permissionStatus = usePermissionStatusQuery().data;
  const { mutate: replaceReminders } = useReplaceReminders();

  usePermissionPrompt(
    isEnabled && consultations?.some(({ reminders }) => reminders.length > 0),
  );
  useReminderNavigation();

  // iOS discards what is scheduled without permission, so a new status schedules again.
  useEffect(() => {
    if (consultations && isEnabled !== undefined && permissionStatus) {
      replaceReminders(isEnabled ? buildReminders(consultations, t) : []);
    }
  }, [consultations, isEnabled, permissionStatus, replaceReminders, t]);
}

/** Returns a function that removes the scheduled and the delivered reminders, for sign-out. */
export function useCancelLocalReminders() {
  const { localNotifications } = usePlatform();
  const { mutateAsync: replaceReminders } = useReplaceReminders();

  return async () => {
    await replaceReminders([]);
    await localNotifications.dismissDelivered();
  };
}
