title: جحين
aliases: [جحينة, فطير ذرة, خبز الذرة الرفيعة, Jaheen]
about: قرص ريفي غير مخمّر من دقيق الذرة الرفيعة، يُؤكل ساخنًا قبل أن يقسو.
course: bread
serves: 4
minutes: {prep: 15, cook: 24, wait: 20}
equipment: [صاج]
picture: flatbread brown disc
steps:
- do: نصب الماء المغلي على دقيق الذرة الرفيعة والملح ونقلب، ثم نغطيه 20 دقيقة.
  add: [water 400 ml, sorghum-flour 400 g, salt 1 tsp]
  wait: 20
- do: ندعك العجينة حتى تتماسك، ونربّتها أقراصًا بسمك نصف سنتيمتر بيد مبللة.
  skill: [shape-dough]
- do: نخبزها على صاج ساخن مغطى 3 دقائق لكل وجه.
  timer: 3
  skill: [griddle]
  cue: تتبقع ويجف وسطها.
