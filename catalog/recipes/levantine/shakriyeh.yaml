title: شاكرية
aliases: [لبن أمه, لبن إمو, Shakriyeh, Laban Immo]
about: لحم مسلوق في لبن مطبوخ، يفتتح به الدمشقيون رمضان تفاؤلًا ببياضه.
course: main
labels: [classic, ramadan, eid, guests]
serves: 5
minutes: {prep: 20, cook: 120}
picture: stew white
steps:
- do: نغلي اللحم في الماء وننزع الرغوة، ثم نضيف الغار والهيل ونطهوه مغطى على نار هادئة 75 دقيقة.
  add: [lamb 800 g (مكعبات), water 1.25 l, bay-leaf 2, cardamom 4]
  timer: 75
  skill: [simmer, skim]
  cue: يطرى اللحم.
- do: نضيف البصل شرائح ونتابع الطهي 15 دقيقة.
  add: [onion 2]
  timer: 15
  cue: يشفّ البصل.
- do: نخفق الزبادي مع النشا والبيضة والملح، ونحرّكه على نار متوسطة دون توقف 12 دقيقة.
  add: [yogurt 1.5 kg, cornstarch 3 tbsp, egg 1 optional, salt 2 tsp]
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي وهو أملس.
- do: نضيف اللحم والبصل ونصف ماء السلق، ونطهو دون غطاء 15 دقيقة، ونقدّمها مع الأرز.
  add: [cooked-rice 750 g optional]
  timer: 15
  skill: [simmer]
  cue: تصير الصلصة كريمية.
