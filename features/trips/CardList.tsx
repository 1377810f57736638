import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/Flex";
import { column, Screen } from "@/components/Screen";
import { space } from "@/constants/scales";

type Props<Item> = {
	title: string;
	items: Item[];
	render: (item: Item) => ReactNode;
	header: ReactNode;
	footer?: ReactNode;
	refresh: () => Promise<unknown>;
};

/** A tab that lists cards and refreshes when pulled. */
export function CardList<Item extends { id: string }>({ title, items, render, header, footer, refresh }: Props<Item>) {
	const [refreshing, setRefreshing] = useState(false);
	const onRefresh = () => {
		setRefreshing(true);
		void refresh().finally(() => setRefreshing(false));
	};
	return (
		<Screen fixed title={title}>
			<FlashList
				data={items}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <View style={[column, styles.item]}>{render(item)}</View>}
				ListHeaderComponent={
					<Column gap="md" style={[column, styles.header]}>
						{header}
					</Column>
				}
				ListFooterComponent={
					<Column gap="md" style={[column, styles.footer]}>
						{footer}
					</Column>
				}
				maintainVisibleContentPosition={{ disabled: true }}
				refreshing={refreshing}
				onRefresh={onRefresh}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { paddingTop: space.md },
	item: { paddingTop: space.md },
	footer: { paddingTop: space.lg, paddingBottom: space.xl },
});
