title: سباغيتي كيتارا بكرات اللحم الصغيرة
aliases: [سباغيتي أبروتسو, Spaghetti alla Chitarra]
about: خيوط مربعة المقطع تُقطع في أبروتسو على أوتار مشدودة كالقيثارة.
course: main
serves: 5
minutes: {prep: 80, cook: 50, wait: 30}
equipment: [نشّابة]
picture: long-pasta red ball
steps:
- do: نعجن السميد والبيض حتى تنعم العجينة، ونغطيها 30 دقيقة.
  add: [fine-semolina 400 g, egg 4]
  wait: 30
  skill: [knead]
- do: نفردها بسمك 2 مم ونقطعها خيوطًا عرضها مثل سمكها، وننشرها على قماش.
  skill: [fresh-pasta, roll-dough]
- do: نخلط اللحم بالبارميزان وجوزة الطيب والملح، ونكوّره كرات لا يزيد قطرها على 1.5 سم.
  add: [minced-beef 350 g, parmesan 30 g optional, nutmeg pinch, salt 0.5 tsp]
  skill: [shape-balls]
- do: نحمّر الكرات والبصل في زيت الزيتون على نار متوسطة 7 دقائق.
  add: [onion 1 (مفروم), olive-oil 3 tbsp]
  timer: 7
  skill: [brown]
  cue: تتحمر وتتماسك.
- do: نضيف الطماطم المصفاة والملح ونطهو على نار هادئة 35 دقيقة والقدر نصف مغطى.
  add: [passata 700 g, salt 0.75 tsp]
  timer: 35
  skill: [simmer]
  cue: تثخن الصلصة ولا أثر للون الوردي في الكرات.
- do: نسلق الخيوط في ماء مغلي مملح 4 دقائق ونقلّبها في الصلصة.
  add: [water, salt]
  timer: 4
  skill: [boil-pasta]
  cue: تطفو وتبقى متماسكة.
