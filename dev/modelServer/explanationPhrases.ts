import type { Language } from '@phrasefinch/contract/languages';

interface ExplanationPhrases {
  means: string;
  keyWord: string;
  usageTip: string;
  register: string;
  followUp: string;
  unknownMeaning: string;
  translate: string;
  rewrite: string;
  write: string;
  accepted: string;
  modelAnswer: string;
}

/** Model-written text in the base language. `{word}` and `{meaning}` are filled in. */
export const EXPLANATION_PHRASES: Record<Language, ExplanationPhrases> = {
  en: {
    means: '**{word}** means “{meaning}” here.',
    keyWord: '**{word}** carries the main idea. Notice which words come before and after it.',
    usageTip: 'Learn it as part of the whole sentence, then change one detail to make it your own.',
    register: 'The tone is neutral, so it suits both conversation and everyday writing.',
    followUp: 'Good question. Look again at how **{word}** works in this sentence:',
    unknownMeaning: 'a name or uncommon expression',
    translate: 'Translate this sentence, then add one of your own with **{word}**:',
    rewrite: 'Say this another way, keeping **{word}**:',
    write: 'Write a friend a message of two or three sentences about your week. Use {word}.',
    accepted: 'Well done, your meaning is clear.',
    modelAnswer: 'Compare it with this:',
  },
  'zh-Hant': {
    means: '**{word}** 在這裡表示「{meaning}」。',
    keyWord: '**{word}** 是這句話的重點，注意它前後搭配的詞。',
    usageTip: '先把整句記下來，再換掉一個細節，就能變成自己的句子。',
    register: '語氣自然中性，日常對話和書寫都適用。',
    followUp: '好問題。再看一次 **{word}** 在這句話裡的用法：',
    unknownMeaning: '專有名詞或少見的說法',
    translate: '請翻譯這句話，再用 **{word}** 加上一句：',
    rewrite: '請保留 **{word}**，換個方式說這句話：',
    write: '寫兩三句話給朋友，聊聊你這星期的生活。請用上 {word}。',
    accepted: '很好，意思表達得很清楚。',
    modelAnswer: '可以和這句比較：',
  },
  'zh-Hans': {
    means: '**{word}** 在这里表示“{meaning}”。',
    keyWord: '**{word}** 是这句话的重点，注意它前后搭配的词。',
    usageTip: '先把整句记下来，再换掉一个细节，就能变成自己的句子。',
    register: '语气自然中性，日常对话和书写都适用。',
    followUp: '好问题。再看一次 **{word}** 在这句话里的用法：',
    unknownMeaning: '专有名词或少见的说法',
    translate: '请翻译这句话，再用 **{word}** 加上一句：',
    rewrite: '请保留 **{word}**，换个方式说这句话：',
    write: '给朋友写两三句话，聊聊你这周的生活。请用上 {word}。',
    accepted: '很好，意思表达得很清楚。',
    modelAnswer: '可以和这句比较：',
  },
  ja: {
    means: '**{word}** はここでは「{meaning}」という意味です。',
    keyWord: '**{word}** がこの文のポイントです。前後の語との組み合わせに注目しましょう。',
    usageTip: '文ごと覚えてから一部を入れ替えると、自分の表現になります。',
    register: '中立的な言い方なので、会話でも文章でも使えます。',
    followUp: 'いい質問ですね。この文での **{word}** の使い方をもう一度見てみましょう。',
    unknownMeaning: '固有名詞またはまれな表現',
    translate: '次の文を訳してから、**{word}** を使った文を一つ加えてください。',
    rewrite: '**{word}** を残したまま、次の文を言い換えてください。',
    write: '今週の出来事を友だちに2〜3文で伝えましょう。{word} を使ってください。',
    accepted: 'いいですね。意味がよく伝わります。',
    modelAnswer: '次の文と比べてみましょう。',
  },
  ko: {
    means: '**{word}**: 여기서는 “{meaning}”의 뜻이에요.',
    keyWord: '**{word}**: 이 문장의 핵심이에요. 앞뒤에 오는 말을 눈여겨보세요.',
    usageTip: '문장을 통째로 익힌 뒤 한 부분만 바꾸면 내 표현이 돼요.',
    register: '중립적인 표현이라 대화와 글에 모두 쓸 수 있어요.',
    followUp: '좋은 질문이에요. 이 문장에서 **{word}** 표현이 어떻게 쓰였는지 다시 볼까요?',
    unknownMeaning: '고유 명사 또는 드문 표현',
    translate: '다음 문장을 번역하고, **{word}** 표현으로 한 문장을 더 써 보세요.',
    rewrite: '**{word}** 표현은 그대로 두고 다음 문장을 바꿔 써 보세요.',
    write: '친구에게 이번 주 이야기를 두세 문장으로 써 보세요. 사용할 표현: {word}',
    accepted: '잘했어요. 뜻이 분명하게 전달돼요.',
    modelAnswer: '이 문장과 비교해 보세요.',
  },
  es: {
    means: '**{word}** significa aquí «{meaning}».',
    keyWord: '**{word}** lleva la idea principal. Fíjate en las palabras que la rodean.',
    usageTip: 'Aprende la frase entera y luego cambia un detalle para hacerla tuya.',
    register: 'El tono es neutro: sirve para conversar y para escribir.',
    followUp: 'Buena pregunta. Mira de nuevo cómo funciona **{word}** en esta frase:',
    unknownMeaning: 'nombre propio o expresión poco común',
    translate: 'Traduce esta frase y añade otra tuya con **{word}**:',
    rewrite: 'Dilo de otra manera, conservando **{word}**:',
    write: 'Cuéntale tu semana a un amigo en dos o tres frases. Usa {word}.',
    accepted: 'Muy bien, se entiende con claridad.',
    modelAnswer: 'Compárala con esta:',
  },
  fr: {
    means: '**{word}** signifie ici « {meaning} ».',
    keyWord: '**{word}** porte l’idée principale. Observez les mots qui l’entourent.',
    usageTip: 'Retenez la phrase entière, puis changez un détail pour vous l’approprier.',
    register: 'Le ton est neutre : il convient à l’oral comme à l’écrit.',
    followUp: 'Bonne question. Regardez comment **{word}** s’emploie dans cette phrase :',
    unknownMeaning: 'nom propre ou expression rare',
    translate: 'Traduisez cette phrase, puis ajoutez-en une avec **{word}** :',
    rewrite: 'Dites-le autrement, en gardant **{word}** :',
    write: 'Racontez votre semaine à un ami en deux ou trois phrases. Utilisez {word}.',
    accepted: 'Très bien, le sens est clair.',
    modelAnswer: 'Comparez avec ceci :',
  },
  de: {
    means: '**{word}** bedeutet hier „{meaning}“.',
    keyWord: '**{word}** trägt die Hauptaussage. Achte auf die Wörter davor und danach.',
    usageTip: 'Lerne den ganzen Satz und ändere dann ein Detail, damit er zu dir passt.',
    register: 'Der Ton ist neutral und passt im Gespräch wie im Text.',
    followUp: 'Gute Frage. Sieh dir noch einmal an, wie **{word}** hier gebraucht wird:',
    unknownMeaning: 'Eigenname oder seltener Ausdruck',
    translate: 'Übersetze diesen Satz und ergänze einen eigenen mit **{word}**:',
    rewrite: 'Sag es anders und behalte **{word}** bei:',
    write: 'Erzähle einem Freund in zwei oder drei Sätzen von deiner Woche. Verwende {word}.',
    accepted: 'Gut gemacht, die Aussage ist klar.',
    modelAnswer: 'Vergleiche mit diesem Satz:',
  },
};
