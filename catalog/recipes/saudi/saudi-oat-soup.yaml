title: شوربة شوفان سعودية
aliases: [شوربة كويكر, شوربة الشوفان باللحم, Saudi Oat Soup]
about: تُفتتح بها سفرة رمضان مع السمبوسة في أكثر البيوت السعودية.
course: soup
labels: [classic, ramadan]
serves: 6
minutes: {prep: 10, cook: 85}
picture: soup orange
steps:
- do: نحمّر اللحم والبصل في الزيت 8 دقائق.
  add: [lamb 350 g (مكعبات صغيرة), onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الطماطم ومعجونها والبهارات واللومي والماء، ونطهو مغطى 55 دقيقة.
  add: [tomato 2 (مبشورة), tomato-paste 2 tbsp, gulf-spice 2 tsp, dried-lime 1, water 2 l]
  timer: 55
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف الشوفان والملح، ونطهو على نار هادئة 20 دقيقة مع التحريك.
  add: [oat 120 g, salt 2 tsp]
  timer: 20
  skill: [simmer]
  cue: يذوب الشوفان وتثخن.
