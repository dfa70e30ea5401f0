import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import {
  announcementSchema,
  regionsIn,
  type Audience,
  type Reach,
  type SentAnnouncement,
} from '@domain/admin/announcements';
import { id } from '@domain/schema';
import { confirm } from '@/components/confirm';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { ApiError, ReadableError } from '@/lib/api-error';
import { http } from '@/lib/http';
import { newId } from '@/lib/ids';
import { useEditorExit } from './editor.vm';

// The id is one of the form's values, so a retry keeps it even after the screen has been left.
const schema = announcementSchema.extend({ id });
export type Draft = z.infer<typeof schema>;

/** Regions that were ticked under the other country are out of sight, so they must not count. */
const inView = (audience: Audience): Audience => ({
  ...audience,
  regions: regionsIn(audience.country).filter((region) => audience.regions.includes(region)),
});

const reachOf = (audience: Audience): Promise<Reach> => http.post('/admin/announcements/reach', audience);

export function useComposer(): { form: Form<Draft>; audience: Audience; reach?: Reach; leave: () => void } {
  const { t } = useTranslation('admin');
  const { leave, finish } = useEditorExit('AdminAnnouncements');

  const form: Form<Draft> = useZodForm({
    schema,
    keepAs: 'announcement',
    defaults: {
      id: newId(),
      title: '',
      body: '',
      audience: { group: 'everyone', country: 'both', regions: [], professions: [] },
    },
    onSubmit: (draft) =>
      http
        .put<SentAnnouncement>(`/admin/announcements/${draft.id}`, {
          ...draft,
          audience: inView(draft.audience),
        })
        .then(
          ({ recipients }) => finish(t('announcements.sentTo', { count: recipients })),
          (error) => {
            if (error instanceof ApiError && error.code === 'already_sent') form.setValue('id', newId());
            throw error;
          },
        ),
  });
  const audience = inView(useWatch({ control: form.control, name: 'audience' }));
  const reach = useQuery({
    queryKey: ['admin', 'reach', audience],
    queryFn: () => reachOf(audience),
    placeholderData: keepPreviousData,
  }).data;

  /** A draft with a mistake goes straight to the form, which points the mistake out. */
  async function confirmAndSend(): Promise<void> {
    if (schema.safeParse(form.getValues()).success) {
      const { recipients: count } = await reachOf(audience);
      if (count === 0) throw new ReadableError(t('announcements.nobody'));
      const question = {
        title: t('announcements.confirmTitle', { count }),
        body: t('announcements.confirmBody'),
        action: t('announcements.send'),
      };
      if (!(await confirm(question))) return;
    }
    await form.submit();
  }

  return { form: { ...form, submit: confirmAndSend }, audience, reach, leave };
}
