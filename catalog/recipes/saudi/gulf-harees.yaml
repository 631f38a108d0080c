title: هريس
aliases: [هريس لحم, هريس إماراتي, هريسة خليجية, Harees]
about: قمح ولحم يُطهيان ساعات ثم يُضربان حتى يمتزجا، طبق رمضان والأعراس في الخليج كله.
course: main
labels: [classic, ramadan]
serves: 6
minutes: {prep: 25, cook: 200, wait: 480}
equipment: [مضرب هريس]
picture: porridge cream
steps:
- do: نغسل القمح وننقعه 8 ساعات ثم نصفيه.
  add: [wheat 500 g (حب هريس مقشور)]
  wait: 480
  skill: [soak]
- do: نغليه مع اللحم في الماء 15 دقيقة ونرفع الرغوة.
  add: [lamb 750 g (قطع متوسطة), water 3 l]
  timer: 15
  skill: [skim]
  cue: يصفو السطح.
- do: نغطي ونطهو على أهدأ نار 3 ساعات، ونحرك القاع بين حين وآخر.
  timer: 180
  skill: [simmer]
  cue: يذوب القمح ويتهرأ اللحم.
- do: نضيف الملح ونضربه بالمضرب حتى يصير ناعمًا يمط.
  add: [salt 1 tbsp]
  skill: [beat-porridge]
  cue: لا تبقى فيه حبة صحيحة.
- do: نفرده في أطباق ونصب عليه السمن ونرش القرفة.
  add: [ghee 5 tbsp or olive-oil, cinnamon 1 tsp optional]
