/** Words that tell one sort of a food from another and bring no allergen. They stay in the ingredient's name. */

const LOOK_AND_TASTE = `
  أبيض بيضاء بيضا أسود سوداء سودا سودة أحمر حمراء حمرا حمرة أخضر خضراء خضرا خضرة أصفر صفراء صفرا أزرق بني أسمر سمراء سمرا ذهبي أشقر
  وردي زهري برتقالي بنفسجي أكحل كحل فاتح غامق داكن ملون ألوان مشكل منوع متنوع مختلف حلو حار حر حراق حامي مر مالح لاذع حاد سادة
  طبيعي أصلي حقيقي نقي صافي خام بكر عضوي صحي دايت لايت بلدي بري منزلي بيتي محلي مستورد فاخر حيواني بقري جاموسي غنمي مطاطي
  فوري سريع ذوبان نشط غذائي صناعي عطري ورقي مدور مستدير مربع مستطيل مبروم مجدول مخطط شفاف كثيف رخو هش بيبي ميني جامبو سوبر
  كلاسيك كلاسيكي تقليدي شعبي خاص مخصص متعدد أغراض استعمالات استخدامات جميع جودة عالي منخفض كلي جزئي معتق مخمر بلوري صخري يود حبيبي
  أحمر أصهب رمادي عسلي سكري ذهبية فضي غامقة فاتحة ملونة ملونين حارة حراقة حامية لاسع معطر منكه مدعم مقوى عادية ممتازة
  شتوي صيفي موسمي زراعي مزارع عضوية بلدية ريفي عربية قروي لباني رضيع فتي بكري حبة مصرية وطني درجة أولى نخب إكسترا اكسترا فيرجن
  ميكس مكس دارك وايت سويت هوت سبايسي فريش بلين كريمي مقرمش كرنشي سموث زيرو لحمية مفلطح بيضاوي كروي حلزوني مضلع مموج
  عجمي حيمي مشخاب بادرية سيسيليان عبيط جويد نتي نتاية دكر سنجاري قلم عمبري مبزر
  white black red green yellow brown golden purple pink blue dark light pale sweet sour spicy mild bitter salty plain
  natural pure real organic wild virgin unsalted salted sweetened unsweetened semisweet bittersweet semi smoked dried dry
  ground whole powdered granulated instant active quick rapid rise fast action rolled old fashioned long short grain flat
  curly baby mini young mature aged sharp strong heavy double single full low reduced sodium nonfat lowfat skim skimmed
  regular standard all purpose kosher flaky table iodized refined unrefined unbleached bleached filtered distilled clear
  runny smooth creamy crunchy chunky crusty crisp crispy assorted colored coloured range neutral edible liquid solid
  concentrated russet yukon gold roma vine heirloom waxy floury starchy new button cremini granny smith medjool navel
  lite fatty marbled meaty juicy seasonal garden salad slicing eating stewing braising roasting sandwich gala fuji
  honeycrisp vidalia marzano san meyer hass lacinato tuscan cavolo nero savoy butterhead little gem petite fingerling
  dutch process processed demerara superfine ultra stone steel pearl pearled milled polished enriched fortified cultured
  pasteurized unpasteurized uht fire sun oven air freeze pressed toasted flavored flavoured flavor flavour scented tart
  unflavored unflavoured unwaxed high farm grade english style blanc noir vert rouge frais fraiche doux entier
`;

const ORIGIN = `
  عربي مصري شامي سوري لبناني أردني فلسطيني عراقي سعودي خليجي كويتي إماراتي عماني بحريني قطري يمني مغربي جزائري تونسي ليبي تركي
  إيراني هندي باكستاني صيني ياباني كوري تايلندي تايلاندي آسيوي إيطالي فرنسي إسباني يوناني أمريكي أميركي مكسيكي إنجليزي هولندي
  سويسري بلجيكي ألماني دنماركي أسترالي نيوزيلندي برازيلي حلبي دمشقي حجازي نجدي حساوي عدني حضرمي صعيدي فلاحي إسكندراني دمياطي
  أنطاكي حموي حمصي بغدادي موصلي بصراوي تهامي صنعاني لحجي قصيمي مديني طائفي فاسي مراكشي سوسي وهراني صفاقسي أسواني فيومي رشيدي أفغاني أندونيسي فلبيني فيتنامي ماليزي روسي نرويجي كندي إفريقي أوروبي أجنبي إسطنبولي بلغاري سيلاني كشميري شرقي غربي أفرنجي رومي جبلي صحراوي نعيمي نجدية هيمالايا هملايا
  بلقاوي كركي عجلوني خليلي جوفي دوعني بحيري سواكني كرماني عداني نجفي كردي أربيلي حوراني بقاعي ساحلي بدوي جنوبي شمالي ظفاري جيزاني
  حائلي مأربي تعزي سيناوي سيوي بورسعيدي قبائلي قسنطيني تلمساني نابلي جربي مكناسي طرابلسي صومالي حبشي إثيوبي أوكراني إيرلندي
  italian french greek spanish turkish indian chinese japanese korean thai mexican american asian arabic lebanese egyptian
  moroccan persian swiss dutch hungarian himalayan mediterranean middle eastern
`;

/** A part or a form of whatever food stands beside it. */
const FORM = `
  غبرة غبار بشارة برشة قشيرة وريقة زريعة بزور حبيبة لبة نواة شتلة أزهار بتلات براعم ساق سن شرش عصير مسحوق بودرة بودر باودر مبشور برش بشر قشر قشور ورق أوراق حب حبوب حبيبات بذور بذر بزر لب قلب قلوب زهر جذر جذور رقائق رقاقات فتات
  خلاصة مستخلص روح نكهة عطر منقوع مغلي هريس بيوريه معجون شراب خليط مزيج تشكيلة خيوط شعرات شعيرات فيليه فيلية صدر فخذ فخدة
  كتف رقبة ظهر دبوس دبابيس ورك جناح لحم هبر كرات أقراص ألواح لفائف رول أنصاف نجمة نجوم فلقة فلقات جزء عصارة سلايس فصوص بدن عرق
  juice zest peel powder flake leaf extract paste puree pulp flesh kernel pod thread strand fillet filet breast thigh leg
  shoulder loin meat heart crown tip spear blade shaving granule crystal crumb chip square ball bud petal rib
`;

export const DAIRY_BRANDS = `
  المراعي نادك ندى جهينة لمار بخيرة بريزيدون بريزيدنت لونا بوني فيرن روابي دومتي عبور مزون بينار كالة صومام ديليس الجنيدي حمودة
`;
export const BAKERY_BRANDS = 'أولكر حلواني دريم لوزين سويتز';

export const BRANDS = `
  ${DAIRY_BRANDS} ${BAKERY_BRANDS}
  ماركة نوعية الصافي السعودية عافية العربي كريستال هاينز أمريكانا ساديا الوطنية قودي العلالي الوليمة الشعلان الضحى أبو قوس الممتاز
  الطازج جنة التاج هنادي فرشلي هيرمان الطيبات سيرين شمس مزارع رنا فوستر كلاركس الأمير السنبلة السنابل بيتي كروكر لاند الملكة حواء ريجينا
  هارفست المدهش القمرية الغزالين سيقا ليبيز ريو ماري ساف ساسا رياض فود حدائق كاليفورنيا الكبوس الربيع سعيد زير الكسيح سعود ألتونسا
  heinz kraft nestle hershey hellmann morton
`;

export const QUALITY_WORDS = `${LOOK_AND_TASTE} ${ORIGIN} ${FORM} ${BRANDS}`;

/** Dishes, which only say what a spice, a rice or a cheese is meant for: بهارات مقلوبة، جبن بيتزا. */
export const DISH_WORDS = `
  كبسة مندي برياني بخاري مقلوبة مجبوس مكبوس مضغوط مظبي زربيان منسف صيادية مجدرة كشري محشي محاشي دولمة شاورما فاهيتا طاووق شيش
  بيتزا برغر برجر ساندويش ساندويتش سندويش سندوتش مشاوي مشويات بروستد تكا تندوري طاجين طاجن حريرة سلطة حساء حلى حلويات حلوى معجنات
  مخبوزات فطائر كعك معمول سوشي ريزوتو فلافل طعمية حواوشي مسخن ملوخية pizza burger sandwich salad soup stew dessert pastry
  sushi risotto fajita biryani shawarma
`;
