title: أوركيمن
aliases: [حساء السنة الأمازيغية, Ourkimen]
about: حساء رأس السنة الأمازيغية في سوس، يجمع حبوب العام وقطانيه تفاؤلًا بالخصب.
course: soup
serves: 8
minutes: {prep: 15, cook: 165, wait: 600}
picture: beans brown
steps:
- do: ننقع الحمص والفول والفاصوليا والقمح والشعير في ماء وفير 10 ساعات ثم نصفيها.
  add: [chickpea 100 g, split-fava-bean 100 g, white-bean 100 g, wheat 100 g, barley 80 g, water]
  wait: 600
  skill: [soak]
- do: نغليها مع الكوارع والماء غليًا قويًا 15 دقيقة ونزيل الرغوة.
  add: [trotters 500 g (منظفة), water 3 l]
  timer: 15
  skill: [skim]
  cue: يصفو المرق.
- do: نضيف البصل والبهارات، ونغطي على نار هادئة 110 دقائق.
  add: [onion 1 (مفروم), turmeric 1 tsp, cumin 2 tsp, ground-ginger 1 tsp]
  timer: 110
  skill: [simmer]
  cue: يتفتح القمح.
- do: نضيف العدس واللفت والملح ونكمل 40 دقيقة، ونقدمه بزيت الزيتون.
  add: [brown-lentil 100 g, turnip 2 (مكعبات), salt 1 tbsp, olive-oil 5 tbsp]
  timer: 40
  cue: تُهرس الحبة بسهولة.
