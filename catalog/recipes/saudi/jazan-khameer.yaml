title: خمير جيزاني
aliases: [خمير ذرة, عيش حامض, Jazan Sorghum Bread]
about: خبز ذرة رفيعة حامض يُخبز في الميفا، التنور الفخاري في جازان.
course: bread
serves: 4
minutes: {prep: 20, cook: 20, wait: 720}
equipment: [فرن]
picture: flatbread brown oval
steps:
- do: نخلط دقيق الذرة الرفيعة بالماء والخميرة والملح، وندفن البصل في وسط العجينة.
  add: [sorghum-flour 450 g, water 400 ml, yeast 0.25 tsp, salt 1 tsp, onion 0.5]
- do: نغطيها 12 ساعة في مكان معتدل حتى تتشقق وتحمض، ثم نرفع البصل.
  wait: 720
  skill: [ferment]
- do: نربّتها بيد مبللة أقراصًا بيضاوية على ورق الزبدة.
  add: [baking-paper 1]
  skill: [shape-dough]
- do: نخبزها في فرن مسخَّن إلى 240 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: تتحمر قشرتها وينضج وسطها.
