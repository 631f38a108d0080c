title: شوربة اللحمة المسلوقة
aliases: [لحمة مسلوقة بالشوربة, مسلوق مصري, مرق لحم, شوربة لحم, Egyptian Boiled Beef Soup]
about: أصل الطبيخ المصري، يُهرس بصلها المسلوق ويُعاد إلى المرق.
course: soup
serves: 5
minutes: {prep: 10, cook: 115}
picture: soup golden
steps:
- do: نضع اللحم والعظام في الماء البارد ونسخّنه 15 دقيقة، ونزيل الرغوة كلما طفت.
  add: [beef-shank 700 g (قطع), bones 300 g, water 2.2 l]
  timer: 15
  skill: [skim]
  cue: يغلي ويصفو وجهه.
- do: نضيف البصل والطماطم صحيحين مع الهيل وورق الغار، ونتركه مغطى جزئيًا على نار هادئة 95 دقيقة.
  add: [onion 2, tomato 1, cardamom 5, bay-leaf 2]
  timer: 95
  skill: [simmer]
  cue: يتفتت اللحم.
- do: نهرس البصل والطماطم في مصفاة مع الملح والفلفل الأسود، ونعيد ما ينزل منهما إلى المرق.
  add: [salt 2 tsp, black-pepper 0.75 tsp]
  skill: [mash]
