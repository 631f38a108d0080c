title: بوريال الفاصوليا الخضراء
aliases: [فاصوليا خضراء هندية, Beans Poriyal]
about: طبق تاميلي جاف، يُقلى فيه عدس الأوراد مع الخردل ليكون بهارًا مقرمشًا.
course: side
serves: 4
minutes: {prep: 15, cook: 15}
picture: vegetables green
steps:
- do: نقلي بذور الخردل وعدس الأوراد والفلفل المجفف وورق الكاري في الزيت دقيقتين.
  add: [mustard-seed 1 tsp, urad-dal 2 tsp, dried-chili 2, curry-leaf 10, vegetable-oil 1.5 tbsp]
  timer: 2
  skill: [tasha]
  cue: يصير العدس ذهبيًا.
- do: نضيف الفاصوليا والملح والماء، ونغطي على نار متوسطة هادئة 10 دقائق.
  add: [green-bean 450 g (قطع صغيرة), salt 0.75 tsp, water 0.5 cup]
  timer: 10
  cue: تلين وتبقى خضراء.
- do: نضيف جوز الهند ونقلّب دون غطاء دقيقتين.
  add: [coconut 50 g (مبشور)]
  timer: 2
  cue: لا يبقى ماء في القاع.
