title: يالنجي
aliases: [يلنجي, ورق عنب بالزيت, ورق عنب قاطع, Yalanji]
about: ورق عنب بالزيت يؤكل باردًا، ومعنى اسمه بالتركية الكاذب لأنه بلا لحم.
course: side
labels: [classic, guests]
serves: 8
minutes: {prep: 80, cook: 90, wait: 120}
picture: rolls green finger
steps:
- do: نسلق ورق العنب في ماء مغلي 3 دقائق ونصفيه.
  add: [vine-leaf 400 g, water]
  timer: 3
  skill: [blanch]
  cue: يلين الورق.
- do: نذبّل البصل في زيت الزيتون 6 دقائق.
  add: [onion 2 (مفروم), olive-oil 100 ml]
  timer: 6
  skill: [saute]
  cue: يشفّ لونه.
- do: نرفعه عن النار ونخلطه بالأرز المغسول والطماطم والبقدونس والنعناع المجفف ودبس الرمان والبن والملح.
  add: [short-grain-rice 300 g, tomato 3 (مفرومة), parsley 1 (مفروم), dried-mint 1 tbsp, pomegranate-molasses 3 tbsp, coffee 1 tsp optional, salt 1.5 tsp]
- do: نحشو كل ورقة ونطوي جانبيها ونلفها، ونرصّ اللفائف فوق شرائح البطاطس ونثقّلها بصحن.
  add: [potato 2]
  skill: [stuff, roll-leaves]
- do: نصبّ الماء وعصير الليمون وزيت الزيتون والملح، ونطهوها مغطاة على نار هادئة 75 دقيقة.
  add: [water 3 cup, lemon-juice 120 ml, olive-oil 80 ml, salt 1 tsp]
  timer: 75
  skill: [simmer]
  cue: يطرى الورق وينضج الأرز.
- do: نبرّدها ساعتين قبل أن نرفعها من القدر.
  wait: 120
