title: مشغوثة
aliases: [مشغوثة عسيرية, عيش جنوبي باللبن, Mashghootha]
about: دقيق يُعصد في اللبن ويُؤكل بالسمن والعسل في شتاء عسير.
course: main
serves: 4
minutes: {prep: 10, cook: 35}
picture: porridge white
steps:
- do: نسخن اللبن والماء والملح على نار متوسطة 8 دقائق مع التحريك المستمر.
  add: [buttermilk 750 ml, water 2 cup, salt 1 tsp]
  timer: 8
  skill: [cook-yogurt]
  cue: يبدأ الغليان.
- do: ننثر الدقيق بنوعيه قليلًا قليلًا مع التحريك، ثم نضربه على نار هادئة 25 دقيقة.
  add: [whole-wheat-flour 200 g, flour 80 g]
  timer: 25
  skill: [beat-porridge]
  cue: يصير أملس ثخينًا.
- do: نغرفه ونحفر وسطه للسمن والعسل، ونقدمه مع التمر.
  add: [ghee 4 tbsp, honey 4 tbsp, date 8 optional]
