import {useTranslation} from 'react-i18next';
import {PRODUCT_LIMIT} from '../../../../models/plans/plan';
import {GRACE_HOURS} from '../../../../models/plans/subscription';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/layout';
import {SettingsGroup, SettingsRow} from '../../../components/Settings';
import {Txt} from '../../../components/Txt';
import {useServices} from '../../../context/servicesContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useOutsideApps} from '../../../hooks/useOutsideApps';
import {cancelLinkOf} from '../../../services/billing.service';
import type {PlanShop} from '../usePlanShop';

/** What the stores' review asks of a screen that sells subscriptions. */
export function StoreTerms({shop}: {shop: PlanShop}) {
  const {t} = useTranslation();
  const {links} = useServices();
  const {openLink} = useOutsideApps();
  const online = useIsOnline();
  const pages = [
    {
      name: 'cancel',
      icon: 'card-outline',
      url: cancelLinkOf(shop.subscription),
    },
    {name: 'terms', icon: 'document-text-outline', url: links.terms},
    {name: 'privacy', icon: 'shield-checkmark-outline', url: links.privacy},
  ] as const;
  return (
    <Column gap={16}>
      <Txt kind="caption" color="muted">
        {t('plans.smallPrint', {limit: PRODUCT_LIMIT.free, hours: GRACE_HOURS})}
      </Txt>
      {shop.isOpen && (
        <Button
          look="tinted"
          icon="refresh"
          label={t('plans.restore')}
          busy={shop.busy === 'restore'}
          disabled={!online || !!shop.busy}
          onPress={shop.restore}
        />
      )}
      <SettingsGroup>
        {pages.map(
          ({name, icon, url}) =>
            !!url && (
              <SettingsRow
                key={name}
                icon={icon}
                label={t(`plans.links.${name}`)}
                onPress={() => openLink(url)}
              />
            ),
        )}
      </SettingsGroup>
    </Column>
  );
}
