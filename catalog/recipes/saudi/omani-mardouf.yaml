title: خبز مرضوف
aliases: [مرضوف, مرضوف عماني, Mardouf]
about: خبز عماني مورّق بالسمن، يُعجن بماء التمر.
course: bread
serves: 6
minutes: {prep: 40, cook: 25, wait: 80}
equipment: [صاج]
picture: flatbread golden square
steps:
- do: ننقع التمر في الماء الساخن 20 دقيقة ثم نخلطه حتى ينعم.
  add: [date 100 g (منزوع النوى), water 280 ml]
  wait: 20
  skill: [soak, blend]
- do: نعجن به الدقيق والملح، ونقسمه كرات ونغطيها ساعة.
  add: [flour 450 g, salt 1 tsp]
  wait: 60
  skill: [knead]
- do: نفرد كل كرة رقيقة وندهنها بالسمن، ونطويها مربعًا مع دهن كل طية، ثم نفردها ثانية.
  add: [ghee 90 g or vegetable-oil 80 ml]
  skill: [roll-dough, laminate]
- do: نخبزها على صاج مدهون بباقي السمن على نار متوسطة دقيقتين لكل وجه.
  timer: 2
  skill: [griddle]
  cue: تنتفخ وتتبقع.
