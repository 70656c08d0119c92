import { StackActions, useNavigation } from "@react-navigation/native";
import Columns2 from "lucide-react-native/icons/columns-2";
import { ScrollView, StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { RowCard } from "../../../components/card";
import { Page } from "../../../components/page";
import { Thumbnail } from "../../../components/photo";
import { Text } from "../../../components/text";
import { dotted } from "../../../core/text/dotted";
import { countOf } from "../../../core/text/quantities";
import { formatDay } from "../../../core/time/display";
import { space } from "../../../theme/metrics";
import { StillDueBanner } from "../../lesions/components/still-due-banner";
import type { RoundPair } from "../domain/round";
import type { SavedRound } from "./use-review";

interface PairProps {
  readonly pair: RoundPair;
  readonly onPress: () => void;
}

function PairCard({ pair: { lesion, previous, shot }, onPress }: PairProps) {
  return (
    <RowCard
      aria-label={`Compare ${lesion.label}`}
      onPress={onPress}
      style={styles.card}
    >
      <Text variant="strong" numberOfLines={1}>
        {lesion.label}
      </Text>
      <View style={styles.photos}>
        {[previous, shot].map((photo) => (
          <View key={photo.id} style={styles.half}>
            <Thumbnail photo={photo} isUV={photo.isUV} style={styles.photo} />
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatDay(photo.capturedAt)}
            </Text>
          </View>
        ))}
      </View>
    </RowCard>
  );
}

/** What follows a round's save: comparing, the next check, or the lesions that are left. */
export function RoundSummary({
  patient,
  news,
  pairs,
  photographed,
  left,
}: SavedRound) {
  const navigation = useNavigation();
  const compare = (some: readonly RoundPair[]) =>
    navigation.navigate("Compare", {
      pairs: some.map(({ previous, shot }) => [previous.id, shot.id] as const),
    });
  const resume = () =>
    navigation.dispatch(
      StackActions.replace("Capture", {
        patientId: patient.id,
        followUp: true,
      }),
    );

  return (
    <Page
      title={news}
      subtitle={dotted(patient.label, patient.name)}
      leading={null}
      actions={
        <>
          <Button label="Done" onPress={navigation.goBack} />
          {pairs.length > 0 && (
            <Button
              label="Compare"
              look="filled"
              icon={Columns2}
              onPress={() => compare(pairs)}
            />
          )}
        </>
      }
    >
      {left.length > 0 && (
        <Banner
          look="info"
          message={`${countOf(left.length, "lesion is", "lesions are")} left in this round.`}
          action={
            <Button label="Continue follow-up" look="plain" onPress={resume} />
          }
          style={styles.banner}
        />
      )}
      <StillDueBanner photographed={photographed} style={styles.banner} />
      <ScrollView style={styles.list} contentContainerStyle={styles.cells}>
        {pairs.map((pair) => (
          <View
            key={pair.lesion.id}
            style={[styles.cell, pairs.length < 3 && styles.wide]}
          >
            <PairCard pair={pair} onPress={() => compare([pair])} />
          </View>
        ))}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: space.small },
  list: { marginHorizontal: -space.tight },
  cells: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    width: "33.3%",
    paddingHorizontal: space.tight,
    paddingBottom: space.small,
  },
  wide: { width: "50%" },
  card: { flexDirection: "column", alignItems: "stretch", gap: space.tight },
  photos: { flexDirection: "row", gap: space.tight },
  half: { flex: 1 },
  photo: { aspectRatio: 4 / 3 },
});
