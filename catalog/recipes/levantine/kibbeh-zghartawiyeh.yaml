title: كبة زغرتاوية بالزيت
aliases: [كبة بالزيت, كبة ممدودة, Kibbeh Zghartawiyeh]
about: كبة زغرتا وإهدن الممدودة، طبقة واحدة رقيقة بلا حشوة تُخبز مغمورة بزيت الزيتون.
course: main
serves: 5
minutes: {prep: 25, cook: 30, wait: 15}
equipment: [فرن, محضّرة طعام]
picture: tray-bake brown square
steps:
- do: نغسل البرغل ونعصره ونتركه 15 دقيقة.
  add: [fine-bulgur 220 g]
  wait: 15
  skill: [soak]
- do: نطحن اللحم مع البصل والبردقوش والبهارات والملح حتى ينعم، ثم ندعكه مع البرغل والماء المثلج.
  add: [goat 500 g or minced-beef (هبرة), onion 0.5, marjoram 1 tsp, allspice 1 tsp, black-pepper 0.5 tsp, salt 1.5 tsp, water 4 tbsp]
  skill: [blend, knead]
- do: ندهن صينية واسعة ببعض زيت الزيتون ونمدّ الكبة بسمك الإصبع، ثم نقطّعها ونسكب بقية الزيت.
  add: [olive-oil 150 ml]
- do: نخبزها في فرن مسخَّن إلى 220 درجة 30 دقيقة، وحين تفتر نميل الصينية بحذر لنتخلص من الزيت الزائد.
  timer: 30
  skill: [bake]
  cue: تتقرمش حوافها ولا أثر للون الوردي.
