title: كبة السمك
aliases: [كبة سمك طرابلسية, Fish Kibbeh]
about: كبة ساحل طرابلس، تُعطَّر بالكزبرة وبشر البرتقال وتُخبز فوق البصل.
course: main
serves: 6
minutes: {prep: 30, cook: 50, wait: 15}
equipment: [فرن, محضّرة طعام]
picture: tray-bake yellow diamond
steps:
- do: نغسل البرغل ونتركه رطبًا 15 دقيقة.
  add: [fine-bulgur 280 g]
  wait: 15
  skill: [soak]
- do: نطحن السمك مع الكزبرة وبشر البرتقال والبهارات والملح، ثم نضيف البرغل ونطحن حتى يتماسك.
  add: [white-fish-fillet 600 g, cilantro 0.5, orange-zest 2 tsp, cumin 1 tsp, white-pepper 0.5 tsp, salt 1.5 tsp]
  skill: [blend]
- do: نذبّل البصل في زيت الزيتون مع الكركم والصنوبر 15 دقيقة، ونفرده في صينية.
  add: [onion 4 (شرائح), olive-oil 4 tbsp, turmeric 0.5 tsp, pine-nut 50 g optional]
  timer: 15
  skill: [saute]
  cue: يصير طريًا ذهبيًا.
- do: نمدّ العجينة فوقه ونقطّعها وندهنها بزيت الزيتون، ونخبزها في فرن مسخَّن إلى 190 درجة 35 دقيقة.
  add: [olive-oil 5 tbsp]
  timer: 35
  skill: [layer, bake]
  cue: يحمرّ الوجه ويتماسك الوسط.
