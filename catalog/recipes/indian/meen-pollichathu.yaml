title: سمك بوليتشاتو
aliases: [سمك كيرلا بورق الموز, Meen Pollichathu]
about: سمكة تُقلى ثم تُلف مع صلصة الشالوت في ورق الموز وتُحمّر، من قرى بحيرات كيرلا.
course: main
serves: 2
minutes: {prep: 30, cook: 35, wait: 20}
picture: whole-fish red
steps:
- do: نشرّط السمك ونفركه بالبهارات وعصير الليمون والملح، ونتركه 20 دقيقة.
  add: [pomfret 600 g or sea-bream (سمكتان منظفتان), kashmiri-chili 2 tsp, turmeric 0.5 tsp, black-pepper 0.5 tsp, lemon-juice 1 tbsp, salt 0.75 tsp]
  wait: 20
  skill: [marinate]
- do: نقليه في زيت جوز الهند 3 دقائق لكل وجه ونرفعه.
  add: [coconut-oil 4 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: يتحمّر الجلد.
- do: نحمّر الشالوت ومعجون الزنجبيل والثوم وورق الكاري، ثم نضيف الطماطم والملح وحليب جوز الهند ونقلّب، ويستغرق ذلك كله 14 دقيقة.
  add: [shallot 200 g (مفروم), ginger-garlic-paste 1 tbsp, curry-leaf 12, tomato 1 (مفرومة), salt 0.25 tsp, coconut-milk 60 ml]
  timer: 14
  skill: [bhuna]
  cue: تصير معجونًا ينفصل زيته.
- do: نليّن ورق الموز فوق النار، ونضع كل سمكة بين طبقتين من الصلصة ونلفها ونربطها بالخيط.
  add: [banana-leaf 2, twine]
- do: نطهو اللفائف في مقلاة مغطاة على نار هادئة 7 دقائق لكل وجه.
  timer: 7
  cue: يسمرّ الورق وينفصل السمك عن حسكه.
