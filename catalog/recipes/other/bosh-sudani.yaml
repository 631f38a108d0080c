title: بوش سوداني
aliases: [بوش, فتة فول سودانية, Sudanese Bosh]
about: فتة الطلاب والعمال عند الدكان، خبز بماء الفول وزيت السمسم يُؤكل جماعة.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 10}
picture: fatteh brown
steps:
- do: نغلي الفول مع الماء والكمون والملح 10 دقائق ونهرس بعضه.
  add: [cooked-fava-bean 600 g, water 2 cup, cumin 1.5 tsp, salt 0.75 tsp]
  timer: 10
  cue: يثخن ماؤه قليلًا.
- do: نقطّع الخبز في صحن كبير ونصب عليه الفول بمائه.
  add: [baladi-bread 4 or gluten-free-bread 8]
- do: نضيف البصل والطماطم والجبن والبيض والشطة، ونصب زيت السمسم ونخلط.
  add: [onion 1 (مفروم), tomato 2 (مكعبات صغيرة), white-cheese 100 g optional, boiled-egg 2 optional, chili-powder 0.5 tsp, sesame-oil 4 tbsp (غير محمص) or olive-oil]
