import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import IconButton from '@/components/IconButton'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import SegmentedControl from '@/components/SegmentedControl'
import { useStores } from '@/context/RuntimeContext'
import { parseBudgetGel } from '@/domain/wallet/budget'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import type { WalletQuery } from '@/stores/walletStore'
import AuctionModelCard from './AuctionModelCard'
import BudgetField, { type TypedBudget } from './BudgetField'
import BudgetPresets from './BudgetPresets'
import ImportTermsBanner from './ImportTermsBanner'
import LocalModelCard from './LocalModelCard'
import { useWalletSearch } from './useWalletSearch'
import WalletListState from './WalletListState'

const SOURCES: WalletQuery['source'][] = ['local', 'auction']

const WalletScreen = ({ navigation }: ScreenProps<'Wallet'>): ReactElement => {
  const { t } = useLocale()
  const { wallet } = useStores()
  const usdRate = useStore(wallet, (state) => state.assumptions.usdRate)
  const lastQuery = useStore(wallet, (state) => state.query)
  const [budget, setBudget] = useState<TypedBudget>({
    text: String(lastQuery?.budgetGel ?? ''),
    currency: 'GEL',
  })
  const [source, setSource] = useState(lastQuery?.source ?? SOURCES[0])
  const budgetGel = parseBudgetGel(budget.text, budget.currency, usdRate)
  const search = useWalletSearch(source, budgetGel)

  const header = (
    <>
      <BudgetField budget={budget} budgetGel={budgetGel} usdRate={usdRate} onChange={setBudget} />
      <SegmentedControl
        label={t('wallet.source')}
        options={SOURCES.map((value) => ({ value, label: t(`wallet.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      {source === 'auction' && search.models.length > 0 && <ImportTermsBanner terms={search.terms} />}
    </>
  )

  return (
    <ScreenFrame
      title={t('wallet.title')}
      actions={
        <IconButton
          icon="tune-variant"
          label={t('wallet.assumptions')}
          color="onAppBar"
          onPress={() => navigation.navigate('ImportAssumptions')}
        />
      }
    >
      <CardList
        data={search.models}
        keyExtractor={({ make, model }) => make + model}
        header={header}
        footer={
          search.models.length === 0 && (
            <WalletListState
              search={search}
              source={source}
              budgetPresets={<BudgetPresets currency={budget.currency} onSelect={setBudget} />}
            />
          )
        }
        renderCard={(model) =>
          'years' in model ? <LocalModelCard model={model} /> : <AuctionModelCard model={model} terms={search.terms} />
        }
      />
    </ScreenFrame>
  )
}

export default WalletScreen
