import { View } from "react-native";
import { AnswerBubble } from "#components/QuestionCard/AnswerBubble";
import { AnswerResponse } from "#components/QuestionCard/AnswerResponse";
import { HeartBurst } from "#components/QuestionCard/HeartBurst";
import { Reveal } from "#components/ui/Reveal";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";

const REVEAL_DELAY_MS = 250;

export function UnlockedAnswers({ day, isRevealing }) {
  const me = useMe();
  const { partner } = useCouple();
  const partnerAnswer = (
    <AnswerBubble author={partner} text={day.partnerAnswer.text}>
      <AnswerResponse
        author={me}
        reaction={day.myReaction}
        reply={day.myReply}
      />
    </AnswerBubble>
  );
  return (
    <>
      <AnswerBubble author={me} text={day.myAnswer.text}>
        <AnswerResponse
          author={partner}
          reaction={day.partnerReaction}
          reply={day.partnerReply}
        />
      </AnswerBubble>
      {isRevealing ? (
        <View>
          <Reveal spring delay={REVEAL_DELAY_MS}>
            {partnerAnswer}
          </Reveal>
          <HeartBurst />
        </View>
      ) : (
        partnerAnswer
      )}
    </>
  );
}
