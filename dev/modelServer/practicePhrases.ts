import type { Language } from '@phrasefinch/contract/languages';

interface PracticePhrases {
  questions: string[];
  praise: string;
  acknowledgement: string;
  suggestion: string;
  /** Sentences in which almost no item makes sense. */
  misuses: string[];
}

/** Model-written text in the target language. `{word}` is filled in. */
export const PRACTICE_PHRASES: Record<Language, PracticePhrases> = {
  en: {
    questions: [
      'Tell me about a trip that didn’t go to plan. What happened?',
      'What did you do next?',
      'What would you do differently next time?',
    ],
    praise: 'Nice use of **{word}**!',
    acknowledgement: 'I see, thanks for telling me.',
    suggestion: 'Try **{word}** in your answer.',
    misuses: [
      'She poured two {word} of into the cup.',
      'We were very much {word} than the train.',
      'He has been to {word} at since Monday.',
    ],
  },
  'zh-Hant': {
    questions: ['說說一次不順利的旅行吧。發生了什麼事？', '後來你怎麼做？', '下次你會怎麼安排？'],
    praise: '**{word}** 用得很好！',
    acknowledgement: '原來如此，謝謝你告訴我。',
    suggestion: '回答時試著用 **{word}**。',
    misuses: ['她把三杯很{word}過喝了。', '我們比火車被{word}的在。', '他從星期一{word}們得了。'],
  },
  'zh-Hans': {
    questions: ['说说一次不顺利的旅行吧。发生了什么事？', '后来你怎么做？', '下次你会怎么安排？'],
    praise: '**{word}** 用得很好！',
    acknowledgement: '原来如此，谢谢你告诉我。',
    suggestion: '回答时试着用 **{word}**。',
    misuses: ['她把三杯很{word}过喝了。', '我们比火车被{word}的在。', '他从星期一{word}们得了。'],
  },
  ja: {
    questions: [
      '予定どおりにいかなかった旅行について教えてください。何がありましたか。',
      'そのあと、どうしましたか。',
      '次はどうしたいですか。',
    ],
    praise: '**{word}** を上手に使えましたね！',
    acknowledgement: 'なるほど、そうだったんですね。',
    suggestion: '**{word}** を使って答えてみましょう。',
    misuses: [
      '彼女はコップに{word}をに注ぎました。',
      '電車より{word}がを走っています。',
      '月曜日から{word}へのです。',
    ],
  },
  ko: {
    questions: [
      '계획대로 되지 않은 여행 이야기를 해 주세요. 무슨 일이 있었어요?',
      '그다음에는 어떻게 했어요?',
      '다음에는 어떻게 하고 싶어요?',
    ],
    praise: '**{word}** 표현을 잘 썼어요!',
    acknowledgement: '그랬군요. 이야기해 줘서 고마워요.',
    suggestion: '**{word}** 표현을 넣어 대답해 보세요.',
    misuses: [
      '컵에 두 잔 {word}에를 따랐어요.',
      '기차보다 {word}을가 달려요.',
      '월요일부터 {word}의에 있어요.',
    ],
  },
  es: {
    questions: [
      'Háblame de un viaje que no salió como esperabas. ¿Qué pasó?',
      '¿Qué hiciste después?',
      '¿Qué cambiarías la próxima vez?',
    ],
    praise: '¡Buen uso de **{word}**!',
    acknowledgement: 'Entiendo, gracias por contármelo.',
    suggestion: 'Intenta usar **{word}** en tu respuesta.',
    misuses: [
      'Ella sirvió dos {word} de en la taza.',
      'Fuimos muy de {word} que el tren.',
      'Él lleva al {word} con desde el lunes.',
    ],
  },
  fr: {
    questions: [
      'Parlez-moi d’un voyage qui a mal tourné. Que s’est-il passé ?',
      'Qu’avez-vous fait ensuite ?',
      'Que feriez-vous autrement la prochaine fois ?',
    ],
    praise: 'Bon emploi de **{word}** !',
    acknowledgement: 'Je vois, merci de me le raconter.',
    suggestion: 'Essayez d’employer **{word}**.',
    misuses: [
      'Elle a versé deux {word} de dans la tasse.',
      'Nous étions très de {word} que le train.',
      'Il est au {word} à depuis lundi.',
    ],
  },
  de: {
    questions: [
      'Erzähl mir von einer Reise, die nicht nach Plan lief. Was ist passiert?',
      'Was hast du dann gemacht?',
      'Was würdest du beim nächsten Mal anders machen?',
    ],
    praise: '**{word}** hast du gut verwendet!',
    acknowledgement: 'Verstehe, danke fürs Erzählen.',
    suggestion: 'Versuch es mit **{word}**.',
    misuses: [
      'Sie goss zwei {word} von in die Tasse.',
      'Wir waren sehr vom {word} als der Zug.',
      'Er hat seit Montag zum {word} an gewesen.',
    ],
  },
};
