title: ملوخية بالأرانب
aliases: [ملوخية بالأنارب, أرانب بالملوخية, Rabbit Molokhia]
about: أكلة العزائم في الريف، تُطبخ بمرق الأرنب الخفيف ويُحمّر لحمه بالثوم.
course: main
serves: 4
minutes: {prep: 25, cook: 85, wait: 20}
picture: soup green
steps:
- do: ننقع الأرنب في ماء بارد مع الخل 20 دقيقة ثم نصفيه.
  add: [rabbit 1.3 kg (مقطع), vinegar 3 tbsp]
  wait: 20
  skill: [soak]
- do: نغليه في الماء ونزيل الرغوة، ونضيف البصل والطماطم الصحيحة والهيل والمستكة والملح، ونسلقه مغطى على نار هادئة 60 دقيقة.
  add: [water 1.75 l, onion 1, tomato 1, cardamom 5, mastic 2, salt 2 tsp]
  timer: 60
  skill: [skim, simmer]
  cue: يكاد اللحم ينفصل عن العظم.
- do: نصفي المرق ونعيد ثلثيه إلى القدر، ونهرس فيه الطماطم بعد تقشيرها، ثم نقلّب فيه الملوخية على نار هادئة 5 دقائق.
  add: [molokhia 500 g (مخروطة)]
  timer: 5
  cue: تتجانس وتبدأ الغليان من أطرافها.
- do: نحمّر الثوم والكزبرة في السمن دقيقتين، ونصب معظم الطشة على الملوخية ونتركها مكشوفة.
  add: [garlic 10 (مهروس), coriander 1 tbsp, ghee 2 tbsp or vegetable-oil]
  timer: 2
  skill: [tasha]
  cue: يصفرّ الثوم وتفوح رائحته.
- do: نحمّر الأرنب في السمن مع الفلفل الأسود 8 دقائق، ونقلّبه آخرًا في باقي الطشة.
  add: [ghee 2 tbsp or vegetable-oil, black-pepper 0.5 tsp]
  timer: 8
  skill: [brown]
  cue: تصير القطع ذهبية.
