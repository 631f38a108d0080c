title: شربة عدنية حمراء
aliases: [شربة عدنية, شربة لحم عدنية, Adeni Red Soup]
about: شربة الإفطار في عدن، قمح ولحم تُصب عليهما كشنة بصل حمراء.
course: soup
labels: [ramadan]
serves: 6
minutes: {prep: 15, cook: 110, wait: 120}
picture: soup red
steps:
- do: ننقع الجريش ساعتين ونصفيه.
  add: [cracked-wheat 200 g]
  wait: 120
  skill: [soak]
- do: نطهوه مع اللحم والماء والقرفة والفلفل الأسود مغطى جزئيًا على نار هادئة 90 دقيقة، ونرفع الرغوة ونحركه أحيانًا كي لا يلتصق.
  add: [lamb 400 g (مكعبات), water 2.25 l, cinnamon-stick 1, black-peppercorn 1 tsp]
  timer: 90
  skill: [simmer, skim]
  cue: يتفتت اللحم.
- do: نحمّر البصل في الزيت 10 دقائق.
  add: [onion 2 (شرائح), vegetable-oil 3 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير بنيًا.
- do: نضيف إليه الطماطم والحوائج والملح، ثم نصبه في القدر ونغلي 10 دقائق.
  add: [tomato 3 (مبشورة), hawaij 2 tsp, salt 2.5 tsp]
  timer: 10
  skill: [simmer]
  cue: تحمر الشربة وتثخن.
