title: بيف فراي كيرلا
aliases: [لحم مقلي كيرلا, بيف أولارثياثو, Kerala Beef Fry]
about: مكعبات لحم تُسلق ببهاراتها ثم تُحمّر مع رقائق جوز الهند حتى تكاد تسودّ.
course: main
serves: 4
minutes: {prep: 20, cook: 100}
picture: saute dark
steps:
- do: نخلط اللحم بمعجون الزنجبيل والثوم والبهارات والملح والماء، ونطهوه مغطى على نار هادئة 75 دقيقة.
  add: [stewing-beef 800 g (صغيرة), ginger-garlic-paste 2 tbsp, coriander 1.5 tbsp, kashmiri-chili 2 tsp, turmeric 0.5 tsp, garam-masala 1 tsp, salt 1.5 tsp, water 1.5 cup]
  timer: 75
  skill: [simmer]
  cue: يطرى ولا يبقى إلا قليل من المرق.
- do: نشوّح جوز الهند والشالوت وورق الكاري في زيت جوز الهند 8 دقائق.
  add: [coconut 60 g (رقائق), shallot 200 g (شرائح), curry-leaf 20, coconut-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: تصير الرقائق ذهبية.
- do: نضيف اللحم بمرقه والفلفل الأسود والشمر، ونقلّب على نار متوسطة هادئة 17 دقيقة.
  add: [black-pepper 2 tsp, fennel-seed 1 tsp (مدقوقة)]
  timer: 17
  skill: [brown]
  cue: يجف ويصير بنيًا داكنًا.
