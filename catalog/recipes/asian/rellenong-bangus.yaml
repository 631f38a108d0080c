title: سمك فلبيني محشي
aliases: [ريلينونغ بانغوس, Rellenong Bangus]
about: يُفرغ سمك السلماني من لحمه وشوكه ثم يُحشى جلده، والبوري أقرب بديل له.
course: main
serves: 4
minutes: {prep: 60, cook: 50}
equipment: [فرن]
picture: whole-fish golden
steps:
- do: نطرق البوري برفق ونكسر عموده عند الرأس والذيل، ونفصل اللحم عن الجلد بملعقة طويلة من فتحة الخياشيم ونخرجه.
  add: [grey-mullet 1 kg (منظف دون شق البطن)]
  skill: [debone]
- do: نسلق اللحم 5 دقائق ونفتته وننقيه من كل شوكة.
  timer: 5
  cue: يبيضّ.
- do: نشوّح البصل والثوم والجزر والطماطم في الزيت 8 دقائق، ونضيف السمك والبازلاء والزبيب والملح.
  add: [onion 1 (مفروم ناعمًا), garlic 3, carrot 1 (مفروم), tomato 1 (مفرومة), vegetable-oil 2 tbsp, green-pea 60 g, raisin 30 g, salt 1 tsp]
  timer: 8
  skill: [saute]
  cue: يجف الخليط.
- do: نخلطه فاترًا بالبيض ونحشو به الجلد، وندهنه بصلصة الصويا والزيت.
  add: [egg 1 optional, soy-sauce 1 tbsp optional, vegetable-oil 1 tbsp]
  skill: [stuff]
- do: نخبزه على ورق زبدة في فرن محمّى على 190 درجة 35 دقيقة ونقطعه حلقات.
  add: [baking-paper 1]
  timer: 35
  skill: [bake]
  cue: يتحمر الجلد ويبلغ القلب 74 درجة.
